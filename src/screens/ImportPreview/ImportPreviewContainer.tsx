import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {AmountSheet} from '../../components/AmountSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {TransferProgressRing} from '../../components/TransferProgressRing';
import {
  importRings,
  type ImportPreview,
} from '../../core/dataTransfer/importThunks';
import {requirePro} from '../../core/pro/proThunks';
import {selectToday} from '../../core/rings/ringSelectors';
import {toastShown} from '../../core/toast/toastSlice';
import type {ImportedRing} from '../../domain/import/importTypes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useServices} from '../../hooks/useServices';
import {useTransferTask} from '../../hooks/useTransferTask';
import {formatCount} from '../../utils/formatNumber';
import {ImportItemRow} from './ImportItemRow';
import {ImportSummaryCard} from './ImportSummaryCard';
import {useImportSelection} from './useImportSelection';

interface ImportPreviewContainerProps {
  preview: ImportPreview;
  onClose: () => void;
}

/** A step of the YourData route, because a parsed file is too large for route parameters. */
export function ImportPreviewContainer({
  preview,
  onClose,
}: ImportPreviewContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const {decimalSeparator} = useServices();
  const today = useAppSelector(selectToday);
  const {progress, runTask, createProgressHandler} = useTransferTask();
  const {items, hasEnteredGoal, toggleRing, setAllSelected, setGoal} =
    useImportSelection(preview);
  // Separate from the visibility, so that the sheet keeps its title while it closes.
  const [goalRing, setGoalRing] = useState<ImportedRing | null>(null);
  const [isGoalSheetVisible, setIsGoalSheetVisible] = useState(false);
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  // Swiping back closes this step, not the route.
  usePreventRemove(true, requestClose);

  const selectedItems = items.filter(item => item.isSelected);
  const isAllSelected = selectedItems.length === items.length;
  const ringCountText = formatCount(selectedItems.length, 'ring');

  function requestClose(): void {
    if (hasEnteredGoal) {
      setIsDiscardDialogVisible(true);
    } else {
      onClose();
    }
  }

  function editGoal(ring: ImportedRing): void {
    setGoalRing(ring);
    setIsGoalSheetVisible(true);
  }

  async function importSelectedRings(): Promise<void> {
    const itemWithoutGoal = selectedItems.find(
      item => item.isGoalEditable && item.ring.revisions.length === 0,
    );
    if (itemWithoutGoal) {
      editGoal(itemWithoutGoal.ring);
      return;
    }
    const request = {
      fileRings: preview.rings,
      selectedRings: selectedItems.map(item => item.ring),
      onProgress: createProgressHandler('Importing'),
    };
    if (await dispatch(importRings(request))) {
      dispatch(
        toastShown({kind: 'success', message: `Imported ${ringCountText}.`}),
      );
      onClose();
    }
  }

  if (progress) {
    return (
      <Screen title="Import">
        <Card>
          <TransferProgressRing {...progress} />
          <Notice message="Keep Circlet open until this finishes." />
        </Card>
      </Screen>
    );
  }

  const importButtonProps = {
    disabled: selectedItems.length === 0,
    onPress: () => runTask(importSelectedRings),
  };
  return (
    <Screen
      title="Preview"
      onBack={requestClose}
      headerAction={
        <Button
          size="small"
          variant="inverse"
          label="Import"
          {...importButtonProps}
        />
      }>
      <ImportSummaryCard
        preview={preview}
        selectedItems={selectedItems}
        onGetPro={() => dispatch(requirePro('rings'))}
      />
      <Card
        title="Choose rings"
        accessory={
          <Button
            size="small"
            variant="plain"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setAllSelected(!isAllSelected)}
          />
        }>
        <RowGroup>
          {items.map(item => (
            <ImportItemRow
              key={item.ring.name}
              item={item}
              today={today}
              onToggle={() => toggleRing(item.ring.name)}
              onEditGoal={() => editGoal(item.ring)}
            />
          ))}
        </RowGroup>
        <Button label={`Import ${ringCountText}`} {...importButtonProps} />
      </Card>
      {goalRing && (
        <AmountSheet
          visible={isGoalSheetVisible}
          title={goalRing.name}
          label="Daily goal"
          hint="The file has no daily goal for this ring. This one also applies to its past days."
          submitLabel="Set goal"
          decimalSeparator={decimalSeparator}
          unit={goalRing.unit}
          initialAmount={goalRing.revisions[0]?.goal}
          onSubmit={goal => {
            setGoal(goalRing.name, goal);
            setIsGoalSheetVisible(false);
          }}
          onClose={() => setIsGoalSheetVisible(false)}
        />
      )}
      <ConfirmDialog
        destructive
        visible={isDiscardDialogVisible}
        title="Leave without importing?"
        message="The goals you entered won’t be kept."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </Screen>
  );
}
