CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TYPE "public"."audit_action" AS ENUM('assign_ticket', 'answer_ticket', 'close_ticket', 'open_dispute', 'settle_dispute', 'cancel_parcel', 'complete_handover', 'unlock_code', 'retry_operation', 'suspend_user', 'reinstate_user', 'grant_agent', 'revoke_agent');--> statement-breakpoint
CREATE TYPE "public"."conversation_event" AS ENUM('offer_pending', 'offer_accepted', 'offer_declined', 'offer_withdrawn', 'offer_expired', 'booked', 'picked_up', 'delivered', 'completed', 'cancelled', 'disputed');--> statement-breakpoint
CREATE TYPE "public"."dispute_reason" AS ENUM('damaged', 'incomplete', 'not_delivered', 'not_collected', 'lost', 'other');--> statement-breakpoint
CREATE TYPE "public"."dispute_status" AS ENUM('open', 'settled');--> statement-breakpoint
CREATE TYPE "public"."settlement_outcome" AS ENUM('pay', 'split', 'refund');--> statement-breakpoint
CREATE TYPE "public"."handover_action" AS ENUM('pickup', 'delivery');--> statement-breakpoint
CREATE TYPE "public"."handover_outcome" AS ENUM('accepted', 'wrong_code', 'after_cancellation');--> statement-breakpoint
CREATE TYPE "public"."ledger_account" AS ENUM('card', 'escrow', 'refunds_due', 'platform', 'wallet', 'payouts_due', 'bank');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_kind" AS ENUM('payment', 'fees', 'earning', 'cancellation_share', 'cover_claim', 'refund_requested', 'refund_paid', 'payout_requested', 'payout_paid', 'payout_returned', 'forfeit');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."notification_group" AS ENUM('alerts', 'offers', 'deliveries', 'messages', 'payouts', 'support');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('pending', 'accepted', 'declined', 'withdrawn', 'expired');--> statement-breakpoint
CREATE TYPE "public"."actor_role" AS ENUM('sender', 'driver', 'agent', 'system');--> statement-breakpoint
CREATE TYPE "public"."parcel_status" AS ENUM('draft', 'published', 'booked', 'picked_up', 'delivered', 'completed', 'paid_out', 'cancelled', 'disputed');--> statement-breakpoint
CREATE TYPE "public"."size_class" AS ENUM('S', 'M', 'L', 'XL');--> statement-breakpoint
CREATE TYPE "public"."payment_operation_kind" AS ENUM('authorize', 'capture', 'refund', 'payout');--> statement-breakpoint
CREATE TYPE "public"."payment_operation_status" AS ENUM('pending', 'approved', 'declined', 'refused');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'authorized', 'captured', 'refunded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."payout_status" AS ENUM('pending', 'paid', 'failed');--> statement-breakpoint
CREATE TYPE "public"."photo_purpose" AS ENUM('avatar', 'parcel', 'chat', 'handover', 'claim');--> statement-breakpoint
CREATE TYPE "public"."ticket_kind" AS ENUM('question', 'driver_help', 'listing_report', 'user_report', 'code_after_cancellation', 'dispute');--> statement-breakpoint
CREATE TYPE "public"."ticket_reason" AS ENUM('nobody_there', 'item_not_as_described', 'no_code', 'prohibited_item', 'scam', 'outside_payment', 'abuse', 'other');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('open', 'answered', 'closed');--> statement-breakpoint
CREATE TYPE "public"."ticket_topic" AS ENUM('payment', 'damage', 'account', 'other');--> statement-breakpoint
CREATE TYPE "public"."stop_name" AS ENUM('pickup', 'drop');--> statement-breakpoint
CREATE TYPE "public"."account_type" AS ENUM('individual', 'professional');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'fr');--> statement-breakpoint
CREATE SEQUENCE "public"."message_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "alert_matches" (
	"parcel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "alert_matches_parcel_id_user_id_pk" PRIMARY KEY("parcel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "alert_push_counts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"push_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"active" boolean NOT NULL,
	"corridor_km" integer NOT NULL,
	"origin_x_km" double precision NOT NULL,
	"origin_y_km" double precision NOT NULL,
	"destination_x_km" double precision NOT NULL,
	"destination_y_km" double precision NOT NULL,
	"direction_x" double precision NOT NULL,
	"direction_y" double precision NOT NULL,
	"origin_along_km" double precision NOT NULL,
	"destination_along_km" double precision NOT NULL,
	"across_km" double precision NOT NULL,
	"effective_corridor_km" double precision NOT NULL,
	"weekdays" integer[] NOT NULL,
	"origin" jsonb NOT NULL,
	"destination" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_alert_matchings" (
	"parcel_id" uuid PRIMARY KEY NOT NULL,
	"deadline_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"agent_id" uuid,
	"action" "audit_action" NOT NULL,
	"reason" text,
	"user_id" uuid,
	"parcel_id" uuid,
	"ticket_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "audit_entries_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	"socket_id" uuid,
	"connected_until" timestamp with time zone,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"guess_count" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parcel_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"last_message_sequence" bigint
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint DEFAULT nextval('message_sequence') NOT NULL,
	"conversation_id" uuid NOT NULL,
	"author_id" uuid,
	"recipient_id" uuid,
	"client_id" uuid,
	"body" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"event" "conversation_event",
	"price_cents" integer,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"push_due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "pending_deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_forfeiting" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dispute_settlements" (
	"parcel_id" uuid PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"outcome" "settlement_outcome" NOT NULL,
	"reason" text NOT NULL,
	"refund_cents" integer NOT NULL,
	"cover_claim_cents" integer NOT NULL,
	"driver_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"parcel_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "disputes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" "dispute_status" NOT NULL,
	"opener_role" "actor_role" NOT NULL,
	"reason" "dispute_reason" NOT NULL,
	"description" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"claim_cents" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "disputes_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "drafts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_locks" (
	"parcel_id" uuid NOT NULL,
	"action" "handover_action" NOT NULL,
	"wrong_entry_count" integer NOT NULL,
	"locked_until" timestamp with time zone,
	CONSTRAINT "code_locks_parcel_id_action_pk" PRIMARY KEY("parcel_id","action")
);
--> statement-breakpoint
CREATE TABLE "handover_entries" (
	"parcel_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"action" "handover_action" NOT NULL,
	"outcome" "handover_outcome" NOT NULL,
	"photo_id" uuid,
	"device_time" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "handover_entries_parcel_id_client_id_pk" PRIMARY KEY("parcel_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "ledger_entry_kind" NOT NULL,
	"source_account" "ledger_account" NOT NULL,
	"target_account" "ledger_account" NOT NULL,
	"amount_cents" integer NOT NULL,
	"parcel_id" uuid,
	"payment_id" uuid,
	"user_id" uuid,
	"payout_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledger_entries_positive_amount" CHECK ("ledger_entries"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "device_platform" NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "muted_notification_groups" (
	"user_id" uuid NOT NULL,
	"group" "notification_group" NOT NULL,
	CONSTRAINT "muted_notification_groups_user_id_group_pk" PRIMARY KEY("user_id","group")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"group" "notification_group" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"url" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"parcel_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"price_cents" integer NOT NULL,
	"pickup_date" date NOT NULL,
	"status" "offer_status" NOT NULL,
	"payment_deadline_at" timestamp with time zone,
	"card_decline_count" integer DEFAULT 0 NOT NULL,
	"declined_for_offer_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcel_events" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "parcel_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"parcel_id" uuid NOT NULL,
	"previous_status" "parcel_status" NOT NULL,
	"status" "parcel_status" NOT NULL,
	"actor_role" "actor_role" NOT NULL,
	"actor_id" uuid,
	"reason" text,
	"photo_id" uuid,
	"device_time" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "parcels_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender_id" uuid NOT NULL,
	"status" "parcel_status" NOT NULL,
	"title" text NOT NULL,
	"description" text,
	"photo_ids" uuid[] NOT NULL,
	"size_class" "size_class" NOT NULL,
	"length_cm" integer NOT NULL,
	"width_cm" integer NOT NULL,
	"height_cm" integer NOT NULL,
	"weight_kg" double precision NOT NULL,
	"fragile" boolean NOT NULL,
	"pickup" jsonb NOT NULL,
	"drop" jsonb NOT NULL,
	"pickup_x_km" double precision NOT NULL,
	"pickup_y_km" double precision NOT NULL,
	"drop_x_km" double precision NOT NULL,
	"drop_y_km" double precision NOT NULL,
	"distance_km" double precision NOT NULL,
	"window_start" date NOT NULL,
	"window_end" date NOT NULL,
	"urgent" boolean NOT NULL,
	"suggested_price_cents" integer NOT NULL,
	"cover_level_cents" integer NOT NULL,
	"is_sender_suspended" boolean DEFAULT false NOT NULL,
	"driver_id" uuid,
	"agreed_price_cents" integer,
	"pickup_date" date,
	"pickup_code" char(4) NOT NULL,
	"delivery_code" char(4) NOT NULL,
	"completion_deadline_at" timestamp with time zone,
	"is_completion_reminder_sent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "parcels_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "parcels_window_order" CHECK ("parcels"."window_start" <= "parcels"."window_end"),
	CONSTRAINT "parcels_distinct_parties" CHECK ("parcels"."driver_id" <> "parcels"."sender_id")
);
--> statement-breakpoint
CREATE TABLE "payment_operations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_operations_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "payment_operation_kind" NOT NULL,
	"payment_id" uuid,
	"payout_id" uuid,
	"amount_cents" integer NOT NULL,
	"subject_ref" text NOT NULL,
	"status" "payment_operation_status" DEFAULT 'pending' NOT NULL,
	"provider_ref" text,
	"failure_reason" text,
	"action_url" text,
	"is_resolved" boolean DEFAULT false NOT NULL,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"settled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parcel_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"cover_fee_cents" integer NOT NULL,
	"provider_ref" text,
	"status" "payment_status" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payouts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"provider_ref" text,
	"status" "payout_status" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" "photo_purpose" NOT NULL,
	"reader_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gazetteer_versions" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"word" text PRIMARY KEY NOT NULL,
	"place_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"commune_code" text NOT NULL,
	"street_name" text,
	"town_name" text NOT NULL,
	"postcodes" text[] NOT NULL,
	"population" integer NOT NULL,
	"latitude" double precision NOT NULL,
	"longitude" double precision NOT NULL,
	"is_approximate" boolean NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reviews_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"parcel_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reviews_star_range" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ticket_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ticket_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"is_from_agent" boolean NOT NULL,
	"client_id" uuid,
	"body" text NOT NULL,
	"photo_id" uuid,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tickets_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"activity_sequence" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "tickets_activity_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"parcel_id" uuid,
	"reported_user_id" uuid,
	"kind" "ticket_kind" NOT NULL,
	"topic" "ticket_topic" NOT NULL,
	"reason" "ticket_reason",
	"status" "ticket_status" NOT NULL,
	"assignee_id" uuid,
	"status_changed_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tickets_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "tracking_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parcel_id" uuid NOT NULL,
	"stop_name" "stop_name" NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tracking_links_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "tracking_links_parcelId_stopName_unique" UNIQUE("parcel_id","stop_name")
);
--> statement-breakpoint
CREATE TABLE "suspended_emails" (
	"email_hmac" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "user_blocks_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "user_blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "users_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text,
	"display_name" text,
	"phone" text,
	"photo_id" uuid,
	"account_type" "account_type" DEFAULT 'individual' NOT NULL,
	"company_id" text,
	"vehicle" jsonb,
	"locale" "locale" NOT NULL,
	"is_agent" boolean DEFAULT false NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"delivery_count" integer DEFAULT 0 NOT NULL,
	"shipment_count" integer DEFAULT 0 NOT NULL,
	"co2_saved_kg" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"suspended_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"account_token" text NOT NULL,
	"last4" text NOT NULL,
	"usable_from" timestamp with time zone NOT NULL,
	"is_refused" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_credits" (
	"ledger_sequence" bigint PRIMARY KEY NOT NULL,
	"payout_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_push_counts" ADD CONSTRAINT "alert_push_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_alert_matchings" ADD CONSTRAINT "pending_alert_matchings_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deletions" ADD CONSTRAINT "pending_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_settlements" ADD CONSTRAINT "dispute_settlements_parcel_id_disputes_parcel_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."disputes"("parcel_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_settlements" ADD CONSTRAINT "dispute_settlements_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_locks" ADD CONSTRAINT "code_locks_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handover_entries" ADD CONSTRAINT "handover_entries_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_groups" ADD CONSTRAINT "muted_notification_groups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcel_events" ADD CONSTRAINT "parcel_events_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcel_events" ADD CONSTRAINT "parcel_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD CONSTRAINT "payment_operations_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_operations" ADD CONSTRAINT "payment_operations_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_reader_id_users_id_fk" FOREIGN KEY ("reader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_links" ADD CONSTRAINT "tracking_links_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_credits" ADD CONSTRAINT "payout_credits_ledger_sequence_ledger_entries_sequence_fk" FOREIGN KEY ("ledger_sequence") REFERENCES "public"."ledger_entries"("sequence") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_credits" ADD CONSTRAINT "payout_credits_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_user_id_sequence_index" ON "alerts" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "alerts_matching_index" ON "alerts" USING btree ("direction_y","direction_x",(least("origin_y_km", "destination_y_km") - "effective_corridor_km"),(greatest("origin_y_km", "destination_y_km") + "effective_corridor_km"),(least("origin_x_km", "destination_x_km") - "effective_corridor_km"),(greatest("origin_x_km", "destination_x_km") + "effective_corridor_km"),"origin_x_km","origin_y_km","destination_x_km","destination_y_km","origin_along_km","destination_along_km","across_km","effective_corridor_km","user_id","weekdays") WHERE "alerts"."active";--> statement-breakpoint
CREATE INDEX "audit_entries_action_sequence_index" ON "audit_entries" USING btree ("action","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_agent_id_sequence_index" ON "audit_entries" USING btree ("agent_id","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_user_id_sequence_index" ON "audit_entries" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_parcel_id_sequence_index" ON "audit_entries" USING btree ("parcel_id","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_ticket_id_sequence_index" ON "audit_entries" USING btree ("ticket_id","sequence");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_one_per_parcel_and_driver" ON "conversations" USING btree ("parcel_id","driver_id");--> statement-breakpoint
CREATE INDEX "conversations_sender_id_index" ON "conversations" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "conversations_driver_id_index" ON "conversations" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_sequence_index" ON "messages" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_one_per_author_and_client_id" ON "messages" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("recipient_id","conversation_id") WHERE "messages"."recipient_id" is not null and "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_push_due_at_index" ON "messages" USING btree ("push_due_at") WHERE "messages"."push_due_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_photo_id_index" ON "messages" USING btree ("photo_id") WHERE "messages"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "disputes_open_index" ON "disputes" USING btree ("sequence") WHERE "disputes"."status" = 'open';--> statement-breakpoint
CREATE INDEX "drafts_sender_id_sequence_index" ON "drafts" USING btree ("sender_id","sequence");--> statement-breakpoint
CREATE INDEX "ledger_entries_parcel_id_index" ON "ledger_entries" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_user_id_sequence_index" ON "ledger_entries" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "offers_parcel_id_sequence_index" ON "offers" USING btree ("parcel_id","sequence");--> statement-breakpoint
CREATE INDEX "offers_driver_id_sequence_index" ON "offers" USING btree ("driver_id","sequence");--> statement-breakpoint
CREATE INDEX "offers_payment_deadline_at_index" ON "offers" USING btree ("payment_deadline_at") WHERE "offers"."payment_deadline_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_accepted_per_parcel" ON "offers" USING btree ("parcel_id") WHERE "offers"."status" = 'accepted';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_pending_per_driver" ON "offers" USING btree ("parcel_id","driver_id") WHERE "offers"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "parcel_events_parcel_id_index" ON "parcel_events" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "parcels_sender_id_sequence_index" ON "parcels" USING btree ("sender_id","sequence");--> statement-breakpoint
CREATE INDEX "parcels_driver_id_sequence_index" ON "parcels" USING btree ("driver_id","sequence");--> statement-breakpoint
CREATE INDEX "parcels_status_sequence_index" ON "parcels" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "parcels_with_driver_index" ON "parcels" USING btree ("sequence") WHERE "parcels"."driver_id" is not null;--> statement-breakpoint
CREATE INDEX "parcels_title_search_index" ON "parcels" USING gin ("title" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "parcels_search_index" ON "parcels" USING btree (((floor("pickup_y_km" / 10) * 1000 + floor("pickup_x_km" / 10))::integer),"drop_y_km","drop_x_km",(atan2d("drop_y_km" - "pickup_y_km", "drop_x_km" - "pickup_x_km")::smallint),(atan2d("pickup_y_km" - "drop_y_km", "pickup_x_km" - "drop_x_km")::smallint),"suggested_price_cents","distance_km","pickup_y_km","pickup_x_km","sequence","sender_id","window_start","window_end","size_class") WHERE "parcels"."status" = 'published' and not "parcels"."is_sender_suspended";--> statement-breakpoint
CREATE INDEX "parcels_price_index" ON "parcels" USING btree ("suggested_price_cents","sequence","pickup_x_km","pickup_y_km","sender_id","window_start","window_end","size_class") WHERE "parcels"."status" = 'published' and not "parcels"."is_sender_suspended";--> statement-breakpoint
CREATE INDEX "payment_operations_payment_id_index" ON "payment_operations" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payment_operations_payout_id_index" ON "payment_operations" USING btree ("payout_id");--> statement-breakpoint
CREATE INDEX "payment_operations_status_retry_at_index" ON "payment_operations" USING btree ("status","retry_at") WHERE "payment_operations"."status" <> 'approved';--> statement-breakpoint
CREATE INDEX "payments_parcel_id_index" ON "payments" USING btree ("parcel_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_active_per_parcel" ON "payments" USING btree ("parcel_id") WHERE "payments"."status" <> 'failed';--> statement-breakpoint
CREATE INDEX "payouts_user_id_sequence_index" ON "payouts" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "place_words_prefix_index" ON "place_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "places_commune_code_index" ON "places" USING btree ("commune_code");--> statement-breakpoint
CREATE INDEX "places_town_words_index" ON "places" USING gin ("words") WITH (fastupdate=false) WHERE "places"."street_name" is null;--> statement-breakpoint
CREATE INDEX "places_street_words_index" ON "places" USING gin ("words") WITH (fastupdate=false) WHERE "places"."street_name" is not null;--> statement-breakpoint
CREATE INDEX "places_large_town_street_words_index" ON "places" USING gin ("words") WITH (fastupdate=false) WHERE "places"."street_name" is not null and "places"."population" >= 20000;--> statement-breakpoint
CREATE INDEX "reviews_target_id_sequence_index" ON "reviews" USING btree ("target_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_one_per_side" ON "reviews" USING btree ("parcel_id","author_id");--> statement-breakpoint
CREATE INDEX "ticket_messages_ticket_id_sequence_index" ON "ticket_messages" USING btree ("ticket_id","sequence");--> statement-breakpoint
CREATE INDEX "ticket_messages_words_index" ON "ticket_messages" USING gin (to_tsvector('simple', "body"));--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_messages_one_per_client_id" ON "ticket_messages" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "tickets_user_id_activity_sequence_index" ON "tickets" USING btree ("user_id","activity_sequence");--> statement-breakpoint
CREATE INDEX "tickets_status_sequence_index" ON "tickets" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "tickets_assignee_id_sequence_index" ON "tickets" USING btree ("assignee_id","sequence");--> statement-breakpoint
CREATE INDEX "tickets_parcel_id_index" ON "tickets" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "tickets_reported_user_id_index" ON "tickets" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "users_suspended_or_agent_index" ON "users" USING btree ("sequence") WHERE "users"."suspended_at" is not null or "users"."is_agent";--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("display_name" gin_trgm_ops,"email" gin_trgm_ops,"phone" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "payout_credits_payout_id_index" ON "payout_credits" USING btree ("payout_id");