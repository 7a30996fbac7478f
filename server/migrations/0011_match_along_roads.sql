DROP INDEX "parcels_search_index";--> statement-breakpoint
ALTER TABLE "parcels"
	ADD COLUMN "pickup_cell_id" integer GENERATED ALWAYS AS ((floor(pickup_y_km / 10) * 1000 + floor(pickup_x_km / 10))::integer) STORED,
	ADD COLUMN "drop_cell_id" integer GENERATED ALWAYS AS ((floor(drop_y_km / 10) * 1000 + floor(drop_x_km / 10))::integer) STORED,
	ADD COLUMN "search_entry" "bytea" GENERATED ALWAYS AS (float8send(sequence) || float8send(suggested_price_cents) || float8send(distance_km) || float8send(duration_minutes) || float8send(pickup_x_km) || float8send(pickup_y_km) || float8send(drop_x_km) || float8send(drop_y_km)) STORED;--> statement-breakpoint
CREATE INDEX "parcels_search_index" ON "parcels" USING btree ("pickup_cell_id","drop_cell_id","window_end","window_start","size_class","sender_id","search_entry") WHERE "parcels"."status" = 'published' and not "parcels"."is_sender_suspended";--> statement-breakpoint
DROP INDEX "alerts_matching_index";--> statement-breakpoint
ALTER TABLE "alerts"
	DROP COLUMN "origin_x_km",
	DROP COLUMN "origin_y_km",
	DROP COLUMN "destination_x_km",
	DROP COLUMN "destination_y_km",
	DROP COLUMN "direction_x",
	DROP COLUMN "direction_y",
	DROP COLUMN "origin_along_km",
	DROP COLUMN "destination_along_km",
	DROP COLUMN "across_km",
	DROP COLUMN "effective_corridor_km",
	ADD COLUMN "stops" jsonb DEFAULT '[]'::jsonb NOT NULL,
	ADD COLUMN "date" date,
	ADD COLUMN "fits_vehicle" boolean DEFAULT false NOT NULL,
	ADD COLUMN "public_route" jsonb,
	ADD COLUMN "road_line" "bytea" DEFAULT '' NOT NULL,
	ADD COLUMN "straight_line" "bytea" DEFAULT '' NOT NULL,
	ADD COLUMN "legs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	ADD COLUMN "cell_ids" integer[] DEFAULT '{}' NOT NULL,
	ADD COLUMN "network_version" text,
	ADD COLUMN "next_summary_at" timestamp with time zone,
	ADD COLUMN "last_summary_at" timestamp with time zone;--> statement-breakpoint
-- The next 18:00 in Paris. If the day after it is not a driving day, that summary is only rescheduled.
UPDATE "alerts"
SET "next_summary_at" = (date_trunc('day', now() AT TIME ZONE 'Europe/Paris' + interval '6 hours') + interval '18 hours') AT TIME ZONE 'Europe/Paris'
WHERE "active";--> statement-breakpoint
CREATE INDEX "alerts_cells_index" ON "alerts" USING gin ("cell_ids") WHERE "alerts"."active";--> statement-breakpoint
CREATE INDEX "alerts_visible_index" ON "alerts" USING btree ("sequence") WHERE "alerts"."public_route" is not null;--> statement-breakpoint
CREATE INDEX "alerts_next_summary_at_user_id_index" ON "alerts" USING btree ("next_summary_at","user_id");--> statement-breakpoint
CREATE INDEX "alerts_date_index" ON "alerts" USING btree ("date") WHERE "alerts"."date" is not null;--> statement-breakpoint
CREATE INDEX "alert_matches_user_id_index" ON "alert_matches" USING btree ("user_id");--> statement-breakpoint
CREATE TABLE "listing_edits" (
	"parcel_id" uuid PRIMARY KEY NOT NULL,
	"edited_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "listing_edits" ADD CONSTRAINT "listing_edits_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "invitations" (
	"parcel_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invitations_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"dismissed_at" timestamp with time zone,
	CONSTRAINT "invitations_parcel_id_driver_id_pk" PRIMARY KEY("parcel_id","driver_id")
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invitations_driver_id_sequence_index" ON "invitations" USING btree ("driver_id","sequence");
