import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { RentalVehicle } from '@domain/rental/availability';
import { Badge, IconButton, TextScaleCap, VehiclePicture } from '@/components';
import { HEADER_TEXT_SCALE } from '@/theme';
import { ElectricBadge } from '../VehicleFacts/VehicleFacts';
import { styles } from './styles';

/** A vehicle's photos, paged by a swipe or by buttons. */
export function VehicleGallery({ vehicle }: { vehicle: RentalVehicle }): ReactElement {
  const { t } = useTranslation('rental');
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const photoUrls = [...new Set([vehicle.photoUrl, ...vehicle.photoUrls])].filter(Boolean);
  const pages = photoUrls.length > 0 ? photoUrls : [''];

  function turnPage(step: number): void {
    pager.current?.scrollTo({ x: ((index + step + pages.length) % pages.length) * width });
  }

  return (
    <View style={styles.gallery} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={pager}
        aria-hidden
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={event =>
          width > 0 && setIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {pages.map(photoUrl => (
          <View key={photoUrl} style={{ width }}>
            <VehiclePicture
              service={vehicle.serviceCode}
              colour={vehicle.colour}
              photoUrl={photoUrl}
            />
          </View>
        ))}
      </ScrollView>
      <View style={styles.badges}>
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          {pages.length > 1 && <Badge label={`${index + 1} / ${pages.length}`} />}
          <ElectricBadge vehicle={vehicle} />
        </TextScaleCap>
      </View>
      {pages.length > 1 && (
        <View style={styles.buttons}>
          <IconButton
            icon="chevron-back"
            variant="floating"
            label={t('vehicle.previousPhoto')}
            onPress={() => turnPage(-1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="floating"
            label={t('vehicle.nextPhoto')}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </View>
  );
}
