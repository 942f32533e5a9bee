import { useMemo, useState } from 'react';
import type { Fraction } from '../domain/coordinates';
import type { Pin } from '../domain/item';

interface Move {
  itemId: string;
  from: Fraction | undefined;
  to: Fraction;
  isSaved: boolean;
}

interface PinMoves {
  pins: readonly Pin[];
  move(itemId: string, to: Fraction): void;
}

/** Shows a dropped pin where it was dropped until the stored pins catch up, or the save fails. */
export function usePinMoves(
  stored: readonly Pin[],
  save: (itemId: string, at: Fraction) => Promise<void>,
): PinMoves {
  const [moves, setMoves] = useState<Move[]>([]);

  const storedAt = (itemId: string): Fraction | undefined =>
    stored.find((pin) => pin.itemId === itemId)?.at;

  // A save can resolve before the stored pins have been read again.
  const awaited = moves.filter(({ itemId, from, isSaved }) => {
    const now = storedAt(itemId);
    return !isSaved || (now?.x === from?.x && now?.y === from?.y);
  });
  if (awaited.length < moves.length) setMoves(awaited);

  const pins = useMemo(() => {
    const dropped = new Map(moves.map(({ itemId, to }) => [itemId, to]));
    return stored.map((pin) => {
      const at = dropped.get(pin.itemId);
      return at ? { ...pin, at } : pin;
    });
  }, [stored, moves]);

  function move(itemId: string, to: Fraction): void {
    const started = { itemId, from: storedAt(itemId), to, isSaved: false };
    setMoves((all) => [...all, started]);
    save(itemId, to).then(
      () =>
        setMoves((all) => all.map((one) => (one === started ? { ...one, isSaved: true } : one))),
      () => setMoves((all) => all.filter((one) => one !== started)),
    );
  }

  return { pins, move };
}
