import {useFormik} from 'formik';
import {nanoid} from 'nanoid';
import {useEffect, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {lazy} from 'yup';
import {FREE_RING_LIMIT} from '../../../common/limits';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {requestHealthAccess} from '../../core/health/healthThunks';
import {selectRingCapacity} from '../../core/pro/proSelectors';
import {requireRingCapacity} from '../../core/pro/proThunks';
import {selectClusters, selectRing} from '../../core/rings/ringSelectors';
import {createRing, updateRing} from '../../core/rings/ringThunks';
import {settingsChanged} from '../../core/settings/settingsSlice';
import {toastShown} from '../../core/toast/toastSlice';
import type {RingFields} from '../../domain/ring';
import {
  convertToRingFields,
  createRingFormSchema,
  type RingFormValues,
} from '../../domain/ringForm';
import {useAppNavigation, type RouteProps} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {useServices} from '../../hooks/useServices';
import {RingForm} from './RingForm';
import {RingRemovalContainer} from './RingRemovalContainer';
import {focusInvalidTextField} from './RingTextField';
import {useInitialFormValues} from './useInitialFormValues';

export function RingEditorContainer({
  route,
}: RouteProps<'RingEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {decimalSeparator} = useServices();
  const isNew = route.params?.ringId === undefined;
  const [ringId] = useState(() => route.params?.ringId ?? nanoid());
  const ring = useAppSelector(state => selectRing(state, ringId));
  const clusters = useAppSelector(selectClusters);
  const ringCapacity = useAppSelector(selectRingCapacity);
  const initialValues = useInitialFormValues(ring, route.params?.clusterId);

  async function saveNewRing(fields: RingFields): Promise<boolean> {
    const isCreated =
      (await dispatch(requireRingCapacity(fields.clusterId))) &&
      (await dispatch(createRing(ringId, fields)));
    if (isCreated && fields.source !== 'manual') {
      dispatch(requestHealthAccess([fields.source]));
    }
    return isCreated;
  }

  async function saveValues(values: RingFormValues): Promise<void> {
    const fields = convertToRingFields(values, decimalSeparator);
    const isSaved = isNew
      ? await saveNewRing(fields)
      : await dispatch(updateRing(ringId, fields));
    if (isSaved) {
      dispatch(settingsChanged({selectedClusterId: fields.clusterId}));
      closeScreen();
    }
  }

  const form = useFormik<RingFormValues>({
    initialValues,
    validationSchema: lazy(values =>
      createRingFormSchema(values, decimalSeparator),
    ),
    onSubmit: saveValues,
  });
  const {discardDialog, closeScreen} = useDiscardConfirmation(form.dirty);

  // Another tab, or a restore, can delete the ring while this screen is open.
  const isDeleted = !isNew && ring === undefined;
  useEffect(() => {
    if (isDeleted) {
      closeScreen();
    }
  }, [isDeleted, closeScreen]);

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    // An invalid field may be scrolled out of view.
    const errors = await form.validateForm();
    focusInvalidTextField(form, errors);
    const choiceError = errors.activeDays ?? errors.clusterId;
    if (choiceError !== undefined) {
      dispatch(toastShown({kind: 'error', message: String(choiceError)}));
    }
    await form.submitForm();
  }

  const noun = form.values.kind === 'daily' ? 'ring' : 'counter';
  return (
    <Screen
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      body="form"
      onBack={navigation.goBack}
      headerAction={
        <Button
          label="Save"
          size="small"
          variant="inverse"
          loading={form.isSubmitting}
          onPress={submitForm}
        />
      }>
      {isNew && !ring && ringCapacity === 0 && (
        <Notice
          icon="sparkles"
          message={`You’ve used your ${FREE_RING_LIMIT} free ${noun}s. Saving another needs Circlet Pro.`}
        />
      )}
      <RingForm form={form} clusters={clusters} isNew={isNew} />
      {!isNew && ring && (
        <RingRemovalContainer ring={ring} onRemoved={closeScreen} />
      )}
      {discardDialog}
    </Screen>
  );
}
