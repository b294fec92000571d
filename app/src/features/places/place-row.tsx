import type { Place } from '@kennel/domain/places/views';
import { mdiMapMarkerOutline, mdiMapMarkerStar } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon.tsx';
import { ListRow, type ListRowProps } from '@/ui/list-row.tsx';

interface Props extends Pick<ListRowProps, 'onPress' | 'action'> {
  place: Place & { departmentName?: string | null };
  isOwn: boolean;
}

export function PlaceRow({ place, isOwn, ...rowProps }: Props): ReactNode {
  const department = place.departmentName
    ? `${place.departmentName} (${place.department})`
    : place.department;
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
      subtitle={[place.commune, department].filter(Boolean).join(' · ')}
      trailing={null}
    />
  );
}
