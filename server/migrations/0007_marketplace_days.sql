ALTER TYPE "public"."audit_action" ADD VALUE 'export_earnings';--> statement-breakpoint
CREATE TABLE "marketplace_days" (
	"date" date PRIMARY KEY NOT NULL,
	"published_count" integer NOT NULL,
	"booked_count" integer NOT NULL,
	"dispute_count" integer NOT NULL,
	"first_offer_counts" integer[] NOT NULL,
	"fee_cents" bigint NOT NULL,
	"escrow_change_cents" bigint NOT NULL,
	"owed_change_cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "marketplace_routes" (
	"date" date NOT NULL,
	"pickup_department" text NOT NULL,
	"drop_department" text NOT NULL,
	"parcel_count" integer NOT NULL,
	CONSTRAINT "marketplace_routes_pk" PRIMARY KEY("date","pickup_department","drop_department")
);
--> statement-breakpoint
ALTER TABLE "marketplace_routes" ADD CONSTRAINT "marketplace_routes_date_marketplace_days_date_fk" FOREIGN KEY ("date") REFERENCES "public"."marketplace_days"("date") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_entries_created_at_index" ON "ledger_entries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "offers_created_at_index" ON "offers" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "parcel_events_created_at_index" ON "parcel_events" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "parcels_created_at_index" ON "parcels" USING btree ("created_at");