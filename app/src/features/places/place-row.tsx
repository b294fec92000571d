import type { Place } from '@kennel/domain/places/views';
import { mdiMapMarkerOutline, mdiMapMarkerStar } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/icon.tsx';
import { ListRow, type ListRowProps } from '@/ui/list-row.tsx';

interface Props extends Pick<ListRowProps, 'onPress' | 'action'> {
  place: Place & { departmentName?: string | null };
  isOwn: boolean;
}

export function PlaceRow({ place, isOwn, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const area = place.commune ?? place.departmentName;
  const code = place.department;
  const location = area ? `${area} (${code})` : t('places.department', { code });
  return (
    <ListRow
      {...rowProps}
      leading={
        isOwn ? (
          <Icon path={mdiMapMarkerStar} color="primary" />
        ) : (
          <Icon path={mdiMapMarkerOutline} />
        )
      }
      title={place.name}
      subtitle={code ? location : area}
      trailing={null}
    />
  );
}
