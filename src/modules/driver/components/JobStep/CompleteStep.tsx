import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DETOUR_REASONS } from '@domain/ride/booking';
import { needsDetourReason, ROUTE_CHANGE_PERCENT } from '@domain/ride/finalFare';
import { isAtDestination } from '@domain/ride/stops';
import { Button, Column, ConfirmSheet, OptionCard, Text } from '@/components';
import { captureTripEnd, completeTrip, type TripEnd } from '../../job/actions';
import type { LiveJob } from '../../job/steps';
import { useDriverSignals } from '../../store';
import { DistanceText } from './DistanceText';
import { StepButton } from './StepButton';

const DETOUR_ANSWERS = [...DETOUR_REASONS, 'neither'] as const;
type DetourAnswer = (typeof DETOUR_ANSWERS)[number];

type Question = { kind: 'far' } | { kind: 'detour'; tripEnd: TripEnd; answer?: DetourAnswer };

/** Both questions share one sheet, because iOS presents no modal while another is closing. */
export function CompleteStep({ job }: { job: LiveJob }): ReactElement {
  const { t } = useTranslation('driver');
  const [question, setQuestion] = useState<Question>({ kind: 'far' });
  const [isAsking, setIsAsking] = useState(false);
  const hasStopsLeft = job.passedStopCount < job.stops.length;

  function askQuestion(nextQuestion: Question): void {
    setQuestion(nextQuestion);
    setIsAsking(true);
  }

  function finishTrip(tripEnd: TripEnd, answer: DetourAnswer = 'neither'): void {
    setIsAsking(false);
    completeTrip(tripEnd, answer === 'neither' ? null : answer);
  }

  function endTripHere(): void {
    const tripEnd = captureTripEnd(job.id);
    if (needsDetourReason(job, tripEnd)) askQuestion({ kind: 'detour', tripEnd });
    else finishTrip(tripEnd);
  }

  function handlePress(): void {
    const { position } = useDriverSignals.getState();
    if (position && isAtDestination(job, position)) endTripHere();
    else askQuestion({ kind: 'far' });
  }

  const isDetour = question.kind === 'detour';
  return (
    <>
      {hasStopsLeft && !job.isCompleting ? (
        <Button variant="danger" label={t('job.endEarly')} onPress={handlePress} />
      ) : (
        <StepButton name="completeTrip" busy={job.isCompleting} onPress={handlePress} />
      )}
      <ConfirmSheet
        visible={isAsking}
        title={t(isDetour ? 'detour.title' : 'far.destination.title')}
        confirmLabel={t(isDetour ? 'detour.confirm' : 'far.confirm')}
        cancelLabel={t('far.back')}
        disabled={isDetour && !question.answer}
        onConfirm={isDetour ? () => finishTrip(question.tripEnd, question.answer) : endTripHere}
        onClose={() => setIsAsking(false)}
      >
        {isDetour ? (
          <DetourOptions
            answer={question.answer}
            onAnswer={answer => setQuestion({ ...question, answer })}
          />
        ) : (
          <>
            {hasStopsLeft ? (
              <Text>{t('far.stopsLeft')}</Text>
            ) : (
              <DistanceText waypoint={job.dropoff} />
            )}
            <Text>{t('far.destination.help')}</Text>
          </>
        )}
      </ConfirmSheet>
    </>
  );
}

interface DetourOptionsProps {
  answer: DetourAnswer | undefined;
  onAnswer: (answer: DetourAnswer) => void;
}

function DetourOptions({ answer, onAnswer }: DetourOptionsProps): ReactElement {
  const { t } = useTranslation('driver');
  return (
    <>
      <Text>{t('detour.help', { percent: ROUTE_CHANGE_PERCENT })}</Text>
      <Column gap="sm" role="radiogroup" aria-label={t('detour.title')}>
        {DETOUR_ANSWERS.map(option => (
          <OptionCard
            key={option}
            title={t(`detour.${option}`)}
            detail={t(option === 'neither' ? 'detour.fareStays' : 'detour.fareRises')}
            selected={option === answer}
            onPress={() => onAnswer(option)}
          />
        ))}
      </Column>
    </>
  );
}
