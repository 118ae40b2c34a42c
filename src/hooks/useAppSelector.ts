import {useSelector} from 'react-redux';
import type {RootState} from '../core/storeTypes';

export const useAppSelector = useSelector.withTypes<RootState>();
