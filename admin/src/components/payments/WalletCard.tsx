import { useQuery } from '@tanstack/react-query';
import { LockOpen, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

import { getAgentWalletOptions } from '@api/@tanstack/react-query.gen';
import { releasePayouts, removePayoutAccount } from '@api/sdk.gen';
import type { AgentUser, VerificationStatus, Wallet } from '@api/types.gen';
import { WITHHOLDING_LABELS } from '@/constants/payouts';
import { formatCents, formatDateTime, formatUserName } from '@/lib/format';
import { Amount } from '../ui/Amount';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Detail, DetailList } from '../ui/DetailList';
import { QueryView } from '../ui/QueryView';
import { ReasonDialog } from '../ui/ReasonDialog';

const VERIFICATION_LABELS: Record<VerificationStatus, string> = {
  verification_required: 'Check required',
  pending: 'Being checked',
  verified: 'Verified',
  refused: 'Check failed',
};

export function WalletCard({ user }: { user: AgentUser }): ReactNode {
  const query = useQuery(getAgentWalletOptions({ path: { userId: user.id } }));
  return (
    <Card title="Wallet">
      <QueryView query={query} skeleton={<div className="h-12 rounded-lg bg-subtle" />}>
        {(wallet) => (
          <>
            <WalletDetails wallet={wallet} />
            {!user.isCallerParty && <WalletActions user={user} wallet={wallet} />}
          </>
        )}
      </QueryView>
    </Card>
  );
}

function WalletDetails({ wallet }: { wallet: Wallet }): ReactNode {
  const { balanceCents, payoutAccount, verificationStatus, withholdingReason } = wallet;
  return (
    <DetailList>
      <Detail label="Balance">
        <Amount cents={balanceCents} />
      </Detail>
      <Detail label="Payout account">
        {payoutAccount ? `Ending in ${payoutAccount.last4}` : 'Not set up'}
      </Detail>
      {payoutAccount && (
        <Detail label="Usable from">{formatDateTime(payoutAccount.usableFrom)}</Detail>
      )}
      {verificationStatus && (
        <Detail label="Identity">{VERIFICATION_LABELS[verificationStatus]}</Detail>
      )}
      {withholdingReason && withholdingReason !== 'no_payout_account' && (
        <Detail label="Payouts">
          <Badge tone="warning">{WITHHOLDING_LABELS[withholdingReason]}</Badge>
        </Detail>
      )}
    </DetailList>
  );
}

function WalletActions({ user, wallet }: { user: AgentUser; wallet: Wallet }): ReactNode {
  const path = { userId: user.id };
  const name = formatUserName(user);
  const balance = formatCents(wallet.balanceCents);
  const last4 = wallet.payoutAccount?.last4;
  return (
    <>
      {wallet.withholdingReason === 'account_suspended' && (
        <ReasonDialog
          label="Release payouts"
          icon={LockOpen}
          title="Release this user’s payouts?"
          consequence={`${name} stays suspended, but can be paid their ${balance} and anything still to come.`}
          successMessage="Payouts released"
          onConfirm={(body) => releasePayouts({ path, body })}
        />
      )}
      {last4 && (
        <ReasonDialog
          isDestructive
          label="Remove payout account"
          icon={Trash2}
          title={`Remove the account ending in ${last4}?`}
          consequence={
            user.isDeleted
              ? `No new payout goes to it. This user is deleted and cannot add another, so their ${balance} goes to Hayon.`
              : `No new payout goes to it, and ${name} is told by e-mail. The next account is held for 48 hours.`
          }
          successMessage="Payout account removed"
          precondition={{
            value: last4,
            conflictMessage: 'Not removed: the payout account has just changed.',
          }}
          onConfirm={(form, expectedLast4) =>
            removePayoutAccount({ path, body: { ...form, expectedLast4 } })
          }
        />
      )}
    </>
  );
}
