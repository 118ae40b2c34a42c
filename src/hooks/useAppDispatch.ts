import {useDispatch} from 'react-redux';
import type {AppDispatch} from '../core/storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
