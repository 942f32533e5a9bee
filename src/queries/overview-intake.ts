import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { Photo } from '../domain/photo';
import { Turns } from '../domain/turns';
import type { Shutter } from '../platform/camera/types';
import type { PickedFile } from '../platform/pickers/types';
import { developShots } from './item-drafts';
import { keepShot, makePhoto } from './new-photos';
import { useServices } from './services';
import { useChange } from './stored';

interface OverviewIntake {
  /** How many photos are on their way, from any screen. */
  arriving: number;
  addShot(shoot: Shutter['shoot']): Promise<unknown>;
  /** Adds every photo that can be used, and rejects if one could not. */
  addFiles(files: readonly PickedFile[]): Promise<unknown>;
  /** For when the camera closes, so that making sizes never slows the shutter. */
  develop(): void;
}

/** Saves a room's new photos one at a time, in order. Without a room, they are of the readings. */
export function useOverviewIntake(projectId: string, roomId?: string): OverviewIntake {
  const services = useServices();
  const client = useQueryClient();
  const change = useChange();
  const [shutter] = useState(() => new Turns());
  const mutationKey = ['overview photo', projectId, roomId ?? null];
  const { mutateAsync: add } = useMutation({
    mutationKey,
    scope: { id: 'overview photos' },
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(make: () => Promise<Photo>) {
      const photo = await make();
      await change((store) => store.addOverviewPhoto(projectId, roomId ?? null, photo));
    },
  });

  return {
    arriving: useIsMutating({ mutationKey }),
    addShot(shoot) {
      // It does not wait for the last one's row, by when the camera may point elsewhere.
      const shot = shutter.take(() => keepShot(services, shoot));
      return Promise.all([shot, add(() => shot)]);
    },
    addFiles: (files) => Promise.all(files.map((file) => add(() => makePhoto(services, file)))),
    develop: useCallback(() => developShots(services, client), [services, client]),
  };
}
