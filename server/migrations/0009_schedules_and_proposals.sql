CREATE TYPE "public"."proposal_status" AS ENUM('open', 'accepted', 'declined', 'withdrawn', 'lapsed');--> statement-breakpoint
CREATE TYPE "public"."reminder_kind" AS ENUM('no_offer', 'listing_lapsed', 'pickup_eve', 'missed_pickup');--> statement-breakpoint
CREATE TYPE "public"."time_slot" AS ENUM('morning', 'afternoon', 'evening');--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'offer_updated';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'price_proposal_open';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'price_proposal_accepted';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'price_proposal_declined';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'price_proposal_withdrawn';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'price_proposal_lapsed';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'schedule_proposal_open';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'schedule_proposal_accepted';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'schedule_proposal_declined';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'schedule_proposal_withdrawn';--> statement-breakpoint
ALTER TYPE "public"."conversation_event" ADD VALUE 'schedule_proposal_lapsed';--> statement-breakpoint
CREATE TABLE "schedule_proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parcel_id" uuid NOT NULL,
	"proposer_id" uuid NOT NULL,
	"client_id" uuid,
	"status" "proposal_status" NOT NULL,
	"schedule" jsonb NOT NULL,
	"previous_schedule" jsonb NOT NULL,
	"last_answer_date" date NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"parcel_id" uuid NOT NULL,
	"kind" "reminder_kind" NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reminders_parcel_id_kind_pk" PRIMARY KEY("parcel_id","kind")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "details" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "pickup_slot" time_slot;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "delivery_date" date;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "delivery_slot" time_slot;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "price_proposals" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "pickup_slot" time_slot;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "delivery_date" date;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "delivery_slot" time_slot;--> statement-breakpoint
ALTER TABLE "schedule_proposals" ADD CONSTRAINT "schedule_proposals_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_proposals" ADD CONSTRAINT "schedule_proposals_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "schedule_proposals_one_open_per_parcel" ON "schedule_proposals" USING btree ("parcel_id") WHERE "schedule_proposals"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "schedule_proposals_one_per_client_id" ON "schedule_proposals" USING btree ("proposer_id","parcel_id","client_id");--> statement-breakpoint
CREATE INDEX "schedule_proposals_last_answer_date_index" ON "schedule_proposals" USING btree ("last_answer_date") WHERE "schedule_proposals"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reminders_due_at_index" ON "reminders" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "offers_pickup_date_index" ON "offers" USING btree ("pickup_date") WHERE "offers"."status" = 'pending';--> statement-breakpoint
INSERT INTO "reminders" ("parcel_id", "kind", "due_at")
SELECT "parcels"."id", "reminder"."kind"::"reminder_kind", "reminder"."due_at"
FROM "parcels", LATERAL (VALUES
	('published', 'no_offer', "created_at" + interval '48 hours'),
	('published', 'listing_lapsed', ("window_end" + 1 + time '08:00') AT TIME ZONE 'Europe/Paris'),
	('booked', 'pickup_eve', ("pickup_date" - 1 + time '18:00') AT TIME ZONE 'Europe/Paris'),
	('booked', 'missed_pickup', ("pickup_date" + 1 + time '08:00') AT TIME ZONE 'Europe/Paris')
) AS "reminder" ("status", "kind", "due_at")
WHERE "parcels"."status"::text = "reminder"."status" AND "reminder"."due_at" > now()
	AND ("reminder"."kind" <> 'no_offer'
		OR NOT EXISTS (SELECT FROM "offers" WHERE "offers"."parcel_id" = "parcels"."id"));
