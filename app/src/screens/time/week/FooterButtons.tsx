import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Column, Halves, Row } from '../../../components/layout';
import { useLayout } from '../../../theme/useLayout';

const WIDE_BUTTON = { minWidth: 200 };

/** Equal buttons across a phone, and at the right of anything wider. */
export function FooterButtons({ children }: PropsWithChildren): ReactElement {
  const { isPhone } = useLayout();
  if (isPhone) return <Halves>{children}</Halves>;
  return (
    <Row gap="md" style={{ justifyContent: 'flex-end' }}>
      {Children.toArray(children).map((button, index) => (
        <Column key={index} style={WIDE_BUTTON}>
          {button}
        </Column>
      ))}
    </Row>
  );
}
