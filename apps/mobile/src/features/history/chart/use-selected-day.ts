import { useState } from 'react';

interface SelectedDay {
  selectedIndex: number;
  onSelect: (date: string | null) => void;
}

/** The touched day while it is among `points`, and otherwise the latest one. */
export function useSelectedDay(points: readonly { date: string }[]): SelectedDay {
  const [selectedDate, onSelect] = useState<string | null>(null);
  const index = points.findIndex((point) => point.date === selectedDate);
  return { selectedIndex: index === -1 ? points.length - 1 : index, onSelect };
}
