ALTER TYPE "public"."chargeback_decision" ADD VALUE 'won';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'chargeback_won';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'refund_restored';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'credit_restored';