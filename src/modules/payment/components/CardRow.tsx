import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCard, formatCardBrand, formatCardNumber } from '@domain/account/card';
import { Button, Fill, Icon, Row, Sheet, showToast, Text, Touchable, Failure } from '@/components';
import { errorText } from '@/i18n/errors';
import { useStacked } from '@/theme';
import { CardOptions } from './CardOptions';
import { useAddCard, type CardChoice } from '../hooks/cards';
import { useStyles } from './styles';

interface Props extends CardChoice {
  /** Only the brand and the digits, on two lines, to fit beside a button. */
  compact?: boolean;
}

/** Shows the card that a booking will use, and changes or adds one without leaving the screen. */
export function CardRow({ card, onChoose, compact = false }: Props): ReactElement {
  const { t } = useTranslation('payment');
  const styles = useStyles();
  const tight = useStacked();
  const [choosing, setChoosing] = useState(false);
  const add = useAddCard(onChoose);

  if (!card) {
    return (
      <>
        {!compact && <Failure error={add.error} />}
        <Button
          variant="outlined"
          icon={compact ? undefined : 'card-outline'}
          style={compact && styles.compactAdd}
          label={t('add')}
          busy={add.isPending}
          onPress={() =>
            add.mutate(undefined, {
              onError: error => compact && showToast(errorText(error), 'danger'),
            })
          }
        />
      </>
    );
  }

  return (
    <>
      <Touchable
        label={t('changeNamed', { card: formatCard(card) })}
        onPress={() => setChoosing(true)}
        style={[styles.cardRow, compact && styles.compact]}
      >
        {compact ? (
          <>
            <Text variant="strong" align="center">
              {formatCardBrand(card)}
            </Text>
            <Text align="center">{formatCardNumber(card)}</Text>
          </>
        ) : (
          <Row>
            {!tight && <Icon name="card-outline" />}
            <Fill>
              <Row wrap spread>
                <Text variant="strong">{formatCard(card)}</Text>
                <Text variant="strong" tone="primary">
                  {t('change')}
                </Text>
              </Row>
            </Fill>
          </Row>
        )}
      </Touchable>
      <Sheet visible={choosing} title={t('choose')} onClose={() => setChoosing(false)}>
        <CardOptions
          card={card}
          onChoose={chosen => {
            onChoose(chosen);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}
