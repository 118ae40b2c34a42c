import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {BRAND_COLORS} from '../../theme/colors';

interface ImportCardProps {
  isLoading: boolean;
  errorMessage: string | null;
  onChooseFile: () => void;
}

const IMPORT_SOURCES = [
  {
    title: 'Loop Habit Tracker',
    value: 'ZIP',
    icon: 'repeat',
    iconColorHex: BRAND_COLORS.teal,
  },
  {
    title: 'HabitKit',
    value: 'JSON',
    icon: 'grid',
    iconColorHex: BRAND_COLORS.magenta,
  },
  {
    title: 'Streaks',
    value: 'CSV',
    icon: 'flame',
    iconColorHex: BRAND_COLORS.amber,
  },
  {
    title: 'Circlet',
    value: 'CSV',
    icon: 'radio-button-on',
    iconColorHex: BRAND_COLORS.sky,
  },
] as const;

export function ImportCard({
  isLoading,
  errorMessage,
  onChooseFile,
}: ImportCardProps): ReactElement {
  return (
    <Card title="Import from another app">
      <AppText color="secondaryText">
        Export your history from one of these apps, then choose the file. You’ll
        see a preview before anything changes.
      </AppText>
      <RowGroup>
        {IMPORT_SOURCES.map(source => (
          <ListRow key={source.title} {...source} />
        ))}
      </RowGroup>
      {errorMessage !== null && (
        <Notice kind="error" title="Couldn’t import" message={errorMessage} />
      )}
      <Button
        label="Choose a file to import"
        icon="folder-open-outline"
        loading={isLoading}
        onPress={onChooseFile}
      />
    </Card>
  );
}
