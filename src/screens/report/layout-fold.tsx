import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { ProjectKind } from '../../domain/project';
import type { ReportOptions } from '../../domain/report';
import { WORDS } from '../../domain/words';
import { useSettingsActions } from '../../queries/settings';
import { Field } from '../../ui/field';
import { Fold } from '../../ui/fold';
import { FormSegmented, Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { useAttempt } from '../attempt';

const ORDERS = { number: 'By number', trade: 'By trade', room: 'By room' };
const PAPERS = { a4: 'A4', letter: 'Letter' };

interface Props {
  control: Control<ReportOptions>;
  kind: ProjectKind;
}

export function LayoutFold({ control, kind }: Props): ReactElement {
  const orders = WORDS[kind].hasTrades ? ORDERS : { number: ORDERS.number, room: ORDERS.room };
  const [order, compare] = useWatch({ control, name: ['order', 'compare'] });
  const { value: paper, onChange: setPaper } = useController({ control, name: 'paper' }).field;
  const settings = useSettingsActions();
  const attempt = useAttempt();

  return (
    <Fold
      label="Order and paper"
      icon="layout"
      detail={`${compare ? 'New and worse first' : ORDERS[order]} · ${PAPERS[paper]}`}
    >
      <Stack padded>
        {!compare && (
          <FormSegmented control={control} name="order" label="Order" options={orders} />
        )}
        <Field label="Paper" hint="Later reports use this too.">
          <Segmented
            label="Paper"
            options={PAPERS}
            value={paper}
            onChange={(paper) => {
              setPaper(paper);
              void attempt(() => settings.save({ paper }));
            }}
          />
        </Field>
      </Stack>
    </Fold>
  );
}
