import type {ComponentType, ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Day} from '../../common/day';

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. The pager fills its parent. */
  children: ReactElement[];
}

/** A vertical gradient, used as a background with no children. */
export interface GradientProps {
  colors: string[];
  locations: number[];
  style: StyleProp<ViewStyle>;
}

export interface TimePickerProps {
  accessibilityLabel: string;
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

export interface DayPickerProps {
  accessibilityLabel: string;
  day: Day;
  minimumDay?: Day;
  maximumDay?: Day;
  onChange: (day: Day) => void;
}

export interface AppleSignInButtonProps {
  onPress: () => void;
}

export interface ContentLoaderProps {
  animate: boolean;
  width: string;
  height: number;
  backgroundColor: string;
  foregroundColor: string;
  /** react-native-svg shapes, which mask the animated gradient. */
  children: ReactNode;
}

/** Views that exist only natively. An entry point passes them in. */
export interface NativeViews {
  Pager: ComponentType<PagerProps>;
  Gradient: ComponentType<GradientProps>;
  TimePicker: ComponentType<TimePickerProps>;
  DayPicker: ComponentType<DayPickerProps>;
  AppleSignInButton: ComponentType<AppleSignInButtonProps>;
  ContentLoader: ComponentType<ContentLoaderProps>;
  SafeAreaProvider: ComponentType<{children: ReactNode}>;
}
