import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormField} from '../../components/FormField';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {RING_COLORS} from '../../domain/ringColors';
import {useTheme} from '../../hooks/useTheme';
import {getReadableTextColor} from '../../theme/contrast';
import {RADII, SPACING} from '../../theme/metrics';

interface ColorFieldProps {
  colorHex: string;
  onChange: (colorHex: string) => void;
}

export function ColorField({
  colorHex,
  onChange,
}: ColorFieldProps): ReactElement {
  const {getRingColor} = useTheme();
  return (
    <FormField label="Color">
      <View style={styles.grid}>
        {RING_COLORS.map(color => {
          const isSelected = color.colorHex === colorHex;
          const backgroundColor = getRingColor(color.colorHex);
          return (
            <Touchable
              key={color.colorHex}
              role="radio"
              accessibilityLabel={color.name}
              aria-checked={isSelected}
              onPress={() => onChange(color.colorHex)}
              style={[styles.swatch, {backgroundColor}]}>
              {isSelected && (
                <Icon
                  name="checkmark"
                  size={24}
                  color={getReadableTextColor(backgroundColor)}
                />
              )}
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
