import type {ReactElement, ReactNode} from 'react';
import {createPortal} from 'react-dom';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {Icon} from '../../../src/components/Icon';

const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};
const FACE_ID_INSETS = {top: 54, right: 0, bottom: 34, left: 0};
const MIN_FACE_ID_HEIGHT = 812;

/** Provides the insets of an iPhone of the window's height, and draws its system bars. */
export function SafeAreaProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {width, height} = useWindowDimensions();
  const insets =
    height >= MIN_FACE_ID_HEIGHT ? FACE_ID_INSETS : HOME_BUTTON_INSETS;
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {createPortal(
        <div aria-hidden>
          <div className="status-bar" style={{height: insets.top}}>
            <span>Preview</span>
            <span>
              <Icon name="cellular" size={15} color="white" />
              <Icon name="wifi" size={16} color="white" />
              <Icon name="battery-full" size={22} color="white" />
            </span>
          </div>
          {insets.bottom > 0 && <div className="home-indicator" />}
        </div>,
        document.body,
      )}
    </SafeAreaFrameContext>
  );
}
