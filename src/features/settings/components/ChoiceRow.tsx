import { useState, type ReactElement } from 'react';
import { DividedList } from '@/shared/ui/DividedList';
import { Explanation } from '@/shared/ui/Explanation';
import { GroupRow } from '@/shared/ui/GroupRow';
import type { IconName } from '@/shared/ui/icons';
import { OptionRow } from '@/shared/ui/OptionRow';
import { Sheet } from '@/shared/ui/Sheet';

interface Props<Value> {
  icon: IconName;
  title: string;
  explanation: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row that opens a sheet with a list of values. */
export function ChoiceRow<Value extends string | number>(props: Props<Value>): ReactElement {
  const { icon, title, explanation, values, selectedValue, formatValue, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      <GroupRow icon={icon} title={title} value={formatValue(selectedValue)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Explanation>{explanation}</Explanation>
        <DividedList role="radiogroup" aria-label={title}>
          {values.map((value) => (
            <OptionRow
              key={value}
              title={formatValue(value)}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
