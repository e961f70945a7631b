import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '@domain/commands/ride';
import type { Point } from '@domain/shared/geometry';
import { LoadingState, Sheet, Text, TextField, TextScaleCap } from '@/components';
import { HEADER_TEXT_SCALE } from '@/theme';
import { PlaceList } from '../../components/PlaceList/PlaceList';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';

interface Props {
  from: Point | null;
  onJump: (point: Point) => void;
  onClose: () => void;
}

/** Finds a known place to move the pin to. Mount it to open it. */
export function JumpSheet({ from, onJump, onClose }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const { places, server } = usePlaceSearch(text, from, false);

  function renderResults(): ReactElement {
    if (places.length > 0) {
      return (
        <PlaceList places={places} from={from} onChoose={({ lat, lng }) => onJump({ lat, lng })} />
      );
    }
    if (server === 'waiting') return <LoadingState rows={2} />;
    return (
      <Text tone="muted">
        {t(server === 'answered' ? 'pin.nothingFound' : 'search.unreachable')}
      </Text>
    );
  }

  return (
    <Sheet visible title={t('pin.jump')} onClose={onClose}>
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <TextField
          label={t('pin.jumpLabel')}
          icon="search"
          value={typed}
          maxLength={MAX_SEARCH_LENGTH}
          autoCorrect={false}
          autoFocus
          enterKeyHint="search"
          onChangeText={setTyped}
        />
      </TextScaleCap>
      {text !== '' && renderResults()}
    </Sheet>
  );
}
