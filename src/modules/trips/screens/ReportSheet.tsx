import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_REPORT_LENGTH,
  MAX_REPORTS_PER_DAY,
  REPORT_CATEGORIES,
  reportSchema,
} from '@domain/account/report';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  Failure,
  FieldError,
  FormField,
  Sheet,
  showToast,
} from '@/components';
import { useCommand } from '@/services/useCommand';
import { useStacked } from '@/theme';
import { useStyles } from './styles';

const formSchema = reportSchema.pick({ category: true, text: true });

interface Props {
  bookingId: string;
  onClose: () => void;
}

export function ReportSheet({ bookingId, onClose }: Props): ReactElement {
  const { t } = useTranslation('trips', { keyPrefix: 'report' });
  const styles = useStyles();
  const stacked = useStacked();
  const [reportId, setReportId] = useState(() => nanoid());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const category = useController({ control, name: 'category' });
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  const report = useCommand('reportProblem', {
    locksInput: true,
    onSuccess() {
      onClose();
      showToast(t('sent'));
    },
    // The rider now knows that the first report arrived, so a further tap is a new one.
    onError: ({ code }) => code === 'request_conflict' && setReportId(nanoid()),
  });
  const submit = handleSubmit(content => report.mutate({ reportId, bookingId, ...content }));

  return (
    <Sheet
      visible
      title={t('title')}
      unsaved={hasText}
      busy={report.isPending}
      onClose={onClose}
      footer={<Button label={t('submit')} busy={report.isPending} onPress={submit} />}
    >
      {report.error?.code === 'rate_limited' ? (
        <Banner status="danger" title={t('limit', { max: MAX_REPORTS_PER_DAY })} />
      ) : (
        <Failure error={report.error} />
      )}
      <ChipRow label={t('category')}>
        {REPORT_CATEGORIES.map(value => (
          <Chip
            key={value}
            label={t(`categories.${value}`)}
            selected={value === category.field.value}
            onPress={() => category.field.onChange(value)}
            style={stacked ? styles.stackedTag : styles.tag}
          />
        ))}
      </ChipRow>
      {category.fieldState.error && <FieldError message={t('categoryMissing')} />}
      {category.field.value === 'safety' && <Banner status="warning" title={t('emergency')} />}
      <FormField
        control={control}
        name="text"
        label={t('text')}
        errorText={t('textMissing')}
        maxLength={MAX_REPORT_LENGTH}
        multiline
        counter
      />
    </Sheet>
  );
}
