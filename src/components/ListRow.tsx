import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {CheckMark} from './CheckMark';
import {ControlRow} from './ControlRow';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  iconColorHex?: string;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the row's target, so it may hold controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button, with a check mark in place of the chevron. */
  checked?: boolean;
  /** Defaults to `title`. VoiceOver reads `subtitle` and `value` after it. */
  accessibilityLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColorHex,
  leading,
  trailing,
  onPress,
  checked,
  accessibilityLabel = title,
  destructive = false,
  disabled,
}: ListRowProps): ReactElement {
  const {colors} = useTheme();
  const isRadio = checked !== undefined;
  const content = (
    <>
      {icon && (
        <IconBadge
          icon={icon}
          colorHex={destructive ? colors.destructive : iconColorHex}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <AppText
          variant="bodyLarge"
          color={destructive ? 'destructive' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );

  return (
    <ControlRow controls={trailing}>
      {onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          accessibilityLabel={accessibilityLabel}
          aria-checked={checked}
          aria-valuetext={
            [subtitle, value].filter(Boolean).join(', ') || undefined
          }
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
          {isRadio && <CheckMark checked={checked} />}
          {!isRadio && !trailing && !destructive && (
            <Icon
              name="chevron-forward"
              size={18}
              color={colors.secondaryText}
            />
          )}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  titles: {flex: 1},
  value: {maxWidth: '45%'},
});
