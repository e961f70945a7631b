import { zodResolver } from '@hookform/resolvers/zod';
import {
  StackActions,
  useNavigationState,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH, RATING_TAGS, ratingSchema } from '@domain/account/rating';
import {
  Avatar,
  Button,
  Chip,
  ChipRow,
  Column,
  ConfirmSheet,
  Fill,
  FormField,
  LoadingState,
  Row,
  Screen,
  showToast,
  Text,
  Failure,
} from '@/components';
import { errorText } from '@/i18n/errors';
import type { ScreenProps } from '@/navigation/stack';
import { useCommand } from '@/services/useCommand';
import { useBooking } from '@/modules/booking';
import { useStacked } from '@/theme';
import { PaymentNotice } from '@/modules/payment';
import { problemText } from '@/components/FormField/fields';
import { FinalFare } from './FinalFare';
import { StarPicker } from './StarPicker';
import { useStyles } from './styles';

const formSchema = ratingSchema.pick({ stars: true, tags: true, comment: true });
const GO_HOME = StackActions.popTo('Tabs', { screen: 'Rides' });

export function RateTripScreen({ navigation, route }: ScreenProps<'RateTrip'>): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const styles = useStyles();
  const stacked = useStacked();
  const { bookingId } = route.params;
  const booking = useBooking(bookingId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const stars = useController({ control, name: 'stars' }).field;
  const tags = useController({ control, name: 'tags' }).field;
  const commented = useWatch({ control, name: 'comment' }).trim() !== '';

  const rate = useCommand('rateTrip', {
    locksInput: true,
    onSuccess: () => showToast(t('rating.thanks')),
    onError: error => error.code === 'already_rated' && showToast(errorText(error), 'neutral'),
  });
  const isRated = rate.isSuccess || rate.error?.code === 'already_rated';
  // At the end of a ride this screen replaces Trip Live, and only the tabs lie under it.
  const hasParentScreen = useNavigationState(state => state.index > 1);
  const submit = handleSubmit(rating => rate.mutate({ bookingId, ...rating }));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(commented && !isRated, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isRated) navigation.dispatch(GO_HOME);
  }, [navigation, isRated]);

  const footer = (
    <>
      <Failure error={rate.error} />
      <Row stacks>
        <Fill>
          <Button
            variant="outlined"
            label={t('rating.skip')}
            onPress={() => navigation.dispatch(GO_HOME)}
          />
        </Fill>
        <Fill>
          <Button
            label={t('rating.submit')}
            disabled={stars.value === 0}
            busy={rate.isPending}
            onPress={submit}
          />
        </Fill>
      </Row>
    </>
  );

  return (
    <Screen
      title={t('rating.title')}
      onBack={hasParentScreen ? navigation.goBack : undefined}
      footer={footer}
    >
      {booking?.driver ? (
        <>
          <FinalFare booking={booking} />
          <PaymentNotice booking={booking} />
          <Column gap="sm" style={styles.centred}>
            <Avatar large name={booking.driver.name} photoUrl={booking.driver.photoUrl} />
            <Text variant="heading" align="center">
              {t('rating.question', { name: booking.driver.name })}
            </Text>
          </Column>
          <StarPicker value={stars.value} onChange={stars.onChange} />
          <Column gap="sm">
            <Text variant="strong">{t('rating.tagsTitle')}</Text>
            <ChipRow>
              {RATING_TAGS.map(tag => {
                const others = tags.value.filter(other => other !== tag);
                const selected = tags.value.includes(tag);
                return (
                  <Chip
                    key={tag}
                    role="checkbox"
                    label={t(`rating.tags.${tag}`)}
                    selected={selected}
                    onPress={() => tags.onChange(selected ? others : [...others, tag])}
                    style={stacked ? styles.stackedTag : styles.tag}
                  />
                );
              })}
            </ChipRow>
          </Column>
          <FormField
            control={control}
            name="comment"
            label={t('rating.comment')}
            errorText={problemText('too_long')}
            maxLength={MAX_COMMENT_LENGTH}
            multiline
            counter
          />
        </>
      ) : (
        <LoadingState />
      )}
      <ConfirmSheet
        visible={blockedAction !== null}
        danger
        title={t('common:unsaved.question')}
        confirmLabel={t('common:unsaved.discard')}
        cancelLabel={t('common:unsaved.keep')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
