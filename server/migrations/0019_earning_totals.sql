CREATE TABLE "earning_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"total_cents" bigint NOT NULL
);
--> statement-breakpoint
DROP INDEX "ledger_entries_user_id_kind_amount_cents_index";--> statement-breakpoint
ALTER TABLE "earning_totals" ADD CONSTRAINT "earning_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Compares kind as text: an enum value cannot be used in the transaction that adds it.
INSERT INTO earning_totals (user_id, total_cents)
SELECT user_id, sum(CASE WHEN target_account = 'wallet' THEN amount_cents ELSE -amount_cents END)
FROM ledger_entries
WHERE kind::text IN ('earning', 'cancellation_share', 'credit_reversed', 'credit_restored')
GROUP BY user_id;
