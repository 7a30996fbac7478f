CREATE TABLE "arrival_notices" (
	"parcel_id" uuid NOT NULL,
	"stop_name" "stop_name" NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "arrival_notices_parcel_id_stop_name_pk" PRIMARY KEY("parcel_id","stop_name")
);
--> statement-breakpoint
CREATE TABLE "driver_positions" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"parcel_id" uuid NOT NULL,
	"stop_name" "stop_name" NOT NULL,
	"session_id" uuid NOT NULL,
	"position" jsonb,
	"arrival_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "driver_positions_parcel_id_unique" UNIQUE("parcel_id")
);
--> statement-breakpoint
ALTER TABLE "arrival_notices" ADD CONSTRAINT "arrival_notices_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_positions" ADD CONSTRAINT "driver_positions_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_positions" ADD CONSTRAINT "driver_positions_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "driver_positions_expires_at_index" ON "driver_positions" USING btree ("expires_at");