CREATE TYPE "public"."report_outcome" AS ENUM('action_taken', 'no_breach');--> statement-breakpoint
CREATE TYPE "public"."ticket_message_kind" AS ENUM('text', 'dispute_report', 'dispute_decision');--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'start_ticket' BEFORE 'open_dispute';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'read_chat' BEFORE 'open_dispute';--> statement-breakpoint
ALTER TYPE "public"."ticket_kind" ADD VALUE 'agent_message';--> statement-breakpoint
ALTER TYPE "public"."ticket_kind" ADD VALUE 'suspension';--> statement-breakpoint
DROP INDEX "parcels_title_search_index";--> statement-breakpoint
DROP INDEX "ticket_messages_words_index";--> statement-breakpoint
DROP INDEX "users_search_index";--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "is_taken_down" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD COLUMN "kind" "ticket_message_kind" DEFAULT 'text' NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "conversation_id" uuid;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "report_outcome" "report_outcome";--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "parcels_taken_down_index" ON "parcels" USING btree ("sender_id") WHERE "parcels"."is_taken_down";--> statement-breakpoint
CREATE INDEX "parcels_title_search_index" ON "parcels" USING gin (replace(lower(translate(regexp_replace(normalize("title", NFD), '[\u0300-\u036f]', '', 'g'), 'Œ’-', 'œ'' ')), 'œ', 'oe') gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "ticket_messages_words_index" ON "ticket_messages" USING gin (to_tsvector('simple', replace(lower(translate(regexp_replace(normalize("body", NFD), '[\u0300-\u036f]', '', 'g'), 'Œ’-', 'œ'' ')), 'œ', 'oe')));--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (replace(lower(translate(regexp_replace(normalize("display_name", NFD), '[\u0300-\u036f]', '', 'g'), 'Œ’-', 'œ'' ')), 'œ', 'oe') gin_trgm_ops,replace(lower(translate(regexp_replace(normalize("email", NFD), '[\u0300-\u036f]', '', 'g'), 'Œ’-', 'œ'' ')), 'œ', 'oe') gin_trgm_ops,replace(lower(translate(regexp_replace(normalize("phone", NFD), '[\u0300-\u036f]', '', 'g'), 'Œ’-', 'œ'' ')), 'œ', 'oe') gin_trgm_ops);--> statement-breakpoint
UPDATE "parcels" SET "is_taken_down" = true WHERE "id" IN (
  SELECT "parcel_id" FROM "parcel_events"
  WHERE "status" = 'cancelled' AND "actor_role" = 'agent' AND "previous_status" <> 'disputed'
);--> statement-breakpoint
UPDATE "ticket_messages" SET "kind" = 'dispute_report' WHERE "sequence" IN (
  SELECT min(m."sequence") FROM "disputes" d
  JOIN "tickets" t ON t."parcel_id" = d."parcel_id" AND t."kind" = 'dispute'
  JOIN "ticket_messages" m ON m."ticket_id" = t."id" AND m."body" = d."description"
  GROUP BY t."id"
);--> statement-breakpoint
UPDATE "ticket_messages" SET "kind" = 'dispute_decision' WHERE "sequence" IN (
  SELECT min(m."sequence") FROM "dispute_settlements" s
  JOIN "tickets" t ON t."parcel_id" = s."parcel_id" AND t."kind" = 'dispute'
  JOIN "ticket_messages" m ON m."ticket_id" = t."id" AND m."kind" = 'text'
    AND m."author_id" = s."agent_id" AND m."body" = s."reason" AND m."sent_at" >= s."created_at"
  GROUP BY t."id"
);
