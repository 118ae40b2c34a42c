import ContentLoader from 'react-content-loader/native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {NativeViews} from '../../services/NativeViews';
import {AppleSignInButton} from './AppleSignInButton';
import {DayPicker} from './DayPicker';
import {Gradient} from './Gradient';
import {Pager} from './Pager';
import {TimePicker} from './TimePicker';

export const nativeViews: NativeViews = {
  AppleSignInButton,
  ContentLoader,
  DayPicker,
  Gradient,
  Pager,
  SafeAreaProvider,
  TimePicker,
};
