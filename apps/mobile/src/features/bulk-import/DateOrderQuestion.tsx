import type { DateAmbiguity } from '@worthrobe/csv';
import { formatCount, formatDate, type DateOrder } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { Button, InlineAlert } from '../../components';

const DATE_ORDERS: readonly DateOrder[] = ['month_first', 'day_first'];

interface DateOrderQuestionProps {
  ambiguity: DateAmbiguity;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguity, onAnswer }: DateOrderQuestionProps): ReactElement {
  return (
    <InlineAlert
      tone="accent"
      title={`Which date is ${ambiguity.text}?`}
      message={`It's in row ${ambiguity.rowNumber}. Answer to add ${formatCount(ambiguity.rowCount, 'row')} to the preview.`}
    >
      {DATE_ORDERS.map((dateOrder) => (
        <Button
          key={dateOrder}
          label={formatDate(ambiguity.dates[dateOrder])}
          variant="outline"
          size="small"
          onPress={() => onAnswer(dateOrder)}
        />
      ))}
    </InlineAlert>
  );
}
