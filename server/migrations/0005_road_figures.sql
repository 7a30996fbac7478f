ALTER TABLE "parcels" ADD COLUMN "duration_minutes" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "is_routed" boolean DEFAULT false NOT NULL;