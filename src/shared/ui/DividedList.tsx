import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from './Divider';

interface Props extends ViewProps {
  leftInset?: number;
}

/** Draws a divider between its children. */
export function DividedList({ leftInset, children, ...props }: Props): ReactElement {
  return (
    <View {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider leftInset={leftInset} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
