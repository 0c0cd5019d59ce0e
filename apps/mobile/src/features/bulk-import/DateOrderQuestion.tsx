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
      message={`It is in row ${ambiguity.rowNumber}. Your answer settles ${formatCount(ambiguity.rowCount, 'row')}.`}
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
