import {Children, Fragment, isValidElement} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Separator} from './Separator';

interface RowGroupProps {
  children: ReactNode;
}

/** Stacks rows with a separator between each pair. */
export function RowGroup({children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
