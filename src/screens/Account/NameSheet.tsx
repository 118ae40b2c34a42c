import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {object} from 'yup';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {nameSchema} from '../../domain/ringForm';

interface NameSheetProps {
  visible: boolean;
  displayName: string;
  onSave: (displayName: string) => void;
  onClose: () => void;
}

const formSchema = object({displayName: nameSchema});

export function NameSheet({
  visible,
  displayName,
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const form = useFormik({
    initialValues: {displayName},
    enableReinitialize: true,
    validationSchema: formSchema,
    onSubmit: values => {
      onSave(values.displayName.trim());
      onClose();
    },
  });
  return (
    <BottomSheet visible={visible} title="Change your name" onClose={onClose}>
      <TextField
        label="Your name"
        hint="Friends see this name."
        error={form.submitCount > 0 ? form.errors.displayName : undefined}
        value={form.values.displayName}
        onChangeText={form.handleChange('displayName')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save" onPress={form.submitForm} />
    </BottomSheet>
  );
}
