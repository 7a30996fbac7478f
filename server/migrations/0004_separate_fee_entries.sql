ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'service_fee';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'cover_fee';