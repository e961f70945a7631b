import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, TextScaleCap } from '@/components';
import { HEADER_TEXT_SCALE } from '@/theme';
import {
  activateField,
  getFieldRole,
  removeStop,
  typeText,
  type RouteForm,
} from '../../planning/routeForm';
import type { ChosenPlace } from '../../planning/waypoint';
import { WaypointField } from './WaypointField';

/** With more fields than this above them, the results would lie under the keyboard. */
const MAX_FIELDS_WHILE_TYPING = 2;

interface Props {
  form: RouteForm;
  here: ChosenPlace | null;
  onChange: Dispatch<SetStateAction<RouteForm>>;
  onEnter: () => void;
}

export function RouteFields({ form, here, onChange, onEnter }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const { fields, lockedCount, activeIndex } = form;
  const showsOnlyActive =
    Boolean(fields[activeIndex]?.text) && fields.length - lockedCount > MAX_FIELDS_WHILE_TYPING;

  return (
    // Capped, so that the first result is visible while typing.
    <TextScaleCap max={HEADER_TEXT_SCALE}>
      <Column gap="sm">
        {fields.map((field, index) => {
          if (index < lockedCount || (showsOnlyActive && index !== activeIndex)) return null;
          const role = getFieldRole(form, index);
          const labels = {
            pickup: t('common:pickup'),
            stop: t('stop', { number: index }),
            dropoff: t('common:destination'),
          };
          return (
            <WaypointField
              key={field.id}
              label={labels[role]}
              field={field}
              here={here}
              isActive={index === activeIndex}
              onType={text => onChange(current => typeText(activateField(current, index), text))}
              onActivate={() => onChange(current => activateField(current, index))}
              onEnter={onEnter}
              onRemove={role === 'stop' ? () => onChange(removeStop(form, index)) : undefined}
            />
          );
        })}
      </Column>
    </TextScaleCap>
  );
}
