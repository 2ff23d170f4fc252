import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Grid, GridCell } from '../../components/KeyFigure';
import { Section } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { useLayout } from '../../theme/useLayout';
import { Table, type TableProps } from './Table';

interface Props extends PropsWithChildren {
  title: string;
  /** How its figures are counted. */
  method: string;
  chartTitle: string;
  chart: ReactElement;
  table: Omit<TableProps, 'label'>;
  below?: ReactNode;
}

/** Its children are `KeyFigure`s. */
export function ReportSection({
  title,
  method,
  chartTitle,
  chart,
  table,
  below,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const across = useLayout().isDesktop ? 2 : 1;
  const isEmpty = table.rows.length === 0;
  return (
    <Section title={title}>
      <Grid>{children}</Grid>
      <Text variant="secondary">{isEmpty ? `${t('reports.nothing')} ${method}` : method}</Text>
      {!isEmpty && (
        <Grid>
          <GridCell across={across}>
            <Card>
              <Heading level={3} variant="rowTitle">
                {chartTitle}
              </Heading>
              {chart}
            </Card>
          </GridCell>
          <GridCell across={across}>
            <Table {...table} label={title} />
          </GridCell>
        </Grid>
      )}
      {below}
    </Section>
  );
}
