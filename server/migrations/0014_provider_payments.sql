CREATE TYPE "public"."chargeback_decision" AS ENUM('pay_driver', 'reverse_earning');--> statement-breakpoint
CREATE TYPE "public"."cancellation_reason" AS ENUM('date_unsuitable', 'plans_changed', 'other_transport', 'no_suitable_offer', 'driver_unreachable', 'driver_absent', 'trip_cancelled', 'item_too_large', 'sender_unreachable');--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'write_off_payout';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'release_payouts';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'remove_payout_account';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'resolve_chargeback';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'payout_reversed';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'chargeback';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'refund_offset';--> statement-breakpoint
ALTER TYPE "public"."ledger_entry_kind" ADD VALUE 'credit_reversed';--> statement-breakpoint
CREATE TABLE "saved_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_cards_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"card_token" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"expiry_month" integer NOT NULL,
	"expiry_year" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chargebacks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chargebacks_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"payment_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text NOT NULL,
	"decision" chargeback_decision,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chargebacks_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "gateway_cursors" (
	"feed_name" text PRIMARY KEY NOT NULL,
	"cursor" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gateway_events" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "gateway_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"payload" jsonb,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unpaid_credits" (
	"ledger_sequence" bigint PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
DROP INDEX "payments_parcel_id_index";--> statement-breakpoint
ALTER TABLE "parcel_events" ADD COLUMN "reason_code" "cancellation_reason";--> statement-breakpoint
ALTER TABLE "payment_operations" ADD COLUMN "platform_share_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "save_card" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "is_returned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "are_payouts_released" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "verification" jsonb;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD COLUMN "is_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_cards" ADD CONSTRAINT "saved_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chargebacks" ADD CONSTRAINT "chargebacks_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unpaid_credits" ADD CONSTRAINT "unpaid_credits_ledger_sequence_ledger_entries_sequence_fk" FOREIGN KEY ("ledger_sequence") REFERENCES "public"."ledger_entries"("sequence") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unpaid_credits" ADD CONSTRAINT "unpaid_credits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "saved_cards_user_id_sequence_index" ON "saved_cards" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "chargebacks_payment_id_index" ON "chargebacks" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "chargebacks_open_index" ON "chargebacks" USING btree ("sequence") WHERE "chargebacks"."decision" is null;--> statement-breakpoint
CREATE INDEX "gateway_events_sequence_index" ON "gateway_events" USING btree ("sequence") WHERE "gateway_events"."payload" is not null;--> statement-breakpoint
CREATE INDEX "unpaid_credits_user_id_index" ON "unpaid_credits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_user_id_kind_amount_cents_index" ON "ledger_entries" USING btree ("user_id","kind","amount_cents") WHERE "ledger_entries"."user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_parcel_id_client_id_index" ON "payments" USING btree ("parcel_id","client_id");--> statement-breakpoint
CREATE INDEX "payments_provider_ref_index" ON "payments" USING btree ("provider_ref");--> statement-breakpoint
CREATE INDEX "payouts_user_id_status_index" ON "payouts" USING btree ("user_id","status") WHERE "payouts"."status" <> 'paid';--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_user_id_client_id_index" ON "payouts" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "payouts_provider_ref_index" ON "payouts" USING btree ("provider_ref");--> statement-breakpoint
INSERT INTO unpaid_credits (ledger_sequence, user_id)
SELECT credit.sequence, credit.user_id FROM ledger_entries AS credit
WHERE credit.kind IN ('earning', 'cancellation_share', 'cover_claim')
  AND NOT EXISTS (SELECT FROM payout_credits WHERE ledger_sequence = credit.sequence)
  AND NOT EXISTS (
    SELECT FROM ledger_entries AS forfeit
    WHERE forfeit.kind = 'forfeit' AND forfeit.user_id = credit.user_id AND forfeit.sequence > credit.sequence);
--> statement-breakpoint
-- The platform keeps its share only when a refund splits the price of a completed parcel.
UPDATE payment_operations SET platform_share_cents = payments.fee_cents + payments.cover_fee_cents
FROM payments JOIN parcels ON parcels.id = payments.parcel_id
WHERE payments.id = payment_operations.payment_id
  AND (kind = 'authorize' OR (kind = 'refund' AND (payments.status = 'failed' OR parcels.status = 'cancelled')));
--> statement-breakpoint
-- Release 1.0 stored each preset reason in its author's language.
UPDATE parcel_events SET reason_code = preset.code::cancellation_reason
FROM (VALUES
  ('plans_changed', 'My plans changed', 'Mes projets ont changé'),
  ('other_transport', 'I found another way to send it', 'J’ai trouvé une autre solution'),
  ('no_suitable_offer', 'No offer suited me', 'Aucune offre ne me convient'),
  ('driver_unreachable', 'I can''t reach the driver', 'Le conducteur est injoignable'),
  ('driver_absent', 'The driver didn''t come', 'Le conducteur n’est pas venu'),
  ('trip_cancelled', 'My trip is cancelled', 'Mon trajet est annulé'),
  ('item_too_large', 'The item doesn''t fit', 'L’objet ne rentre pas'),
  ('sender_unreachable', 'I can''t reach the sender', 'L’expéditeur est injoignable')
) AS preset (code, english, french)
WHERE status = 'cancelled' AND actor_role IN ('sender', 'driver') AND reason IN (preset.english, preset.french);
