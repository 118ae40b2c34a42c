import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import type {RingSource} from '../../../common/ringSource';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FormField} from '../../components/FormField';
import type {Cluster, ClusterKind} from '../../domain/ring';
import type {RingFormValues} from '../../domain/ringForm';
import {getHealthTemplate, RING_TEMPLATES} from '../../domain/ringTemplates';
import {AmountFields} from './AmountFields';
import {ClusterField} from './ClusterField';
import {ColorField} from './ColorField';
import {ReminderField} from './ReminderField';
import {RingTextField} from './RingTextField';
import {SourceField} from './SourceField';
import {WeekdayField} from './WeekdayField';

interface RingFormProps {
  form: FormikProps<RingFormValues>;
  clusters: Cluster[];
  isNew: boolean;
}

export function RingForm({form, clusters, isNew}: RingFormProps): ReactElement {
  const {values} = form;
  const isDaily = values.kind === 'daily';

  function changeValues(changes: Partial<RingFormValues>): void {
    form.setValues({...values, ...changes});
  }

  function changeSource(source: RingSource): void {
    if (source === 'manual') {
      changeValues({source});
      return;
    }
    const template = getHealthTemplate(source);
    const suggestedName =
      values.source === 'manual' ? '' : getHealthTemplate(values.source).name;
    changeValues({
      ...template,
      name: values.name === suggestedName ? template.name : values.name,
    });
  }

  function changeCluster(clusterId: string, kind: ClusterKind): void {
    changeValues({
      clusterId,
      kind,
      source: kind === 'daily' ? values.source : 'manual',
    });
  }

  return (
    <>
      <Card>
        <RingTextField
          form={form}
          name="name"
          label="Name"
          placeholder={
            isDaily ? 'What do you want to do daily?' : 'What are you counting?'
          }
        />
        {isNew && (
          <FormField label="Or start from">
            <ChipGroup>
              {RING_TEMPLATES[values.kind].map(template => (
                <Chip
                  key={template.name}
                  label={template.name}
                  accessibilityLabel={`${template.name} template`}
                  icon={template.source === 'manual' ? undefined : 'heart'}
                  onPress={() => changeValues(template)}
                />
              ))}
            </ChipGroup>
          </FormField>
        )}
      </Card>
      <Card>
        {isDaily && (
          <SourceField
            source={values.source}
            isFixed={!isNew}
            onChange={changeSource}
          />
        )}
        <AmountFields form={form} isNew={isNew} />
      </Card>
      {isDaily && (
        <Card>
          <WeekdayField
            activeDays={values.activeDays}
            error={form.getFieldMeta('activeDays').error}
            onChange={activeDays => changeValues({activeDays})}
          />
          <ReminderField
            reminderTime={values.reminderTime}
            onChange={time => form.setFieldValue('reminderTime', time)}
          />
        </Card>
      )}
      <Card>
        <ColorField
          colorHex={values.colorHex}
          onChange={colorHex => changeValues({colorHex})}
        />
        <ClusterField
          clusters={clusters.filter(({kind}) => isNew || kind === values.kind)}
          clusterId={values.clusterId}
          error={form.submitCount > 0 ? form.errors.clusterId : undefined}
          canCreate={isNew}
          onChange={changeCluster}
        />
      </Card>
    </>
  );
}
