import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';
import { RoomPicker } from './room-picker';

export function AddRoomsScreen({ route, navigation }: ScreenProps<'AddRooms'>): ReactElement {
  return (
    <RoomPicker
      projectId={route.params.projectId}
      onAdded={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
