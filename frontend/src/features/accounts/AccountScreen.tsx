import type { Movement } from '@sales-dashboard/contract/routes/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePages } from '@/api/usePages';
import { Fact, KeyFigure } from '@/components/Facts';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormats } from '@/format/useFormats';
import { useRecordId } from '@/lib/screenParams';
import { BOOKS_IDS } from '@/testIds/books';
import { balanceTone, MOVEMENT_KINDS } from './looks';

function MovementRow({
  movement: { id, kind, amount, concept, date },
}: {
  movement: Movement;
}): ReactElement {
  const { money, moment } = useFormats();
  const { name, icon, tone } = MOVEMENT_KINDS[kind];
  return (
    <ListRow
      icon={icon}
      title={concept || name}
      detail={moment(date)}
      amount={money.amount(kind === 'expense' ? `-${amount}` : amount)}
      amountTone={tone}
      testID={BOOKS_IDS.movementRow(id)}
      onPress={() => router.push({ pathname: '/movement/[id]', params: { id } })}
    />
  );
}

export function AccountScreen(): ReactElement {
  const id = useRecordId();
  const { money } = useFormats();
  const pages = usePages('GET /accounts/:id/movements', { params: { id }, query: {} });
  const account = pages.data?.pages[0]?.account;

  return (
    <Screen name="account" title="Movements" query={pages}>
      <PagedList
        pages={pages}
        testID={BOOKS_IDS.movements}
        header={
          account && (
            <KeyFigure
              label="Balance"
              value={money.amount(account.balance)}
              tone={balanceTone(account.balance)}
              note={account.name}
              testID={BOOKS_IDS.accountBalance}
            >
              <Fact label="Opening balance" value={money.amount(account.openingBalance)} />
            </KeyFigure>
          )
        }
        empty={{
          icon: 'swap-vertical-outline',
          title: 'No movements yet',
          hint: 'Income and expenses appear here as your back office records them.',
        }}
        renderItem={(movement) => <MovementRow movement={movement} />}
      />
    </Screen>
  );
}
