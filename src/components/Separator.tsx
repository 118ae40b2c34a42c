import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';

export function Separator(): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.line, {backgroundColor: colors.separator}]} />;
}

const styles = StyleSheet.create({
  line: {height: 1},
});
