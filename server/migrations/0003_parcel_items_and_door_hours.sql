ALTER TABLE "drafts" ADD COLUMN "original_parcel_id" uuid;--> statement-breakpoint
ALTER TABLE "drafts" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "form_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "items" jsonb;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "volume_m3" double precision;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "copy_parcel_id" uuid;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_original_parcel_id_parcels_id_fk" FOREIGN KEY ("original_parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_copy_parcel_id_parcels_id_fk" FOREIGN KEY ("copy_parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_originalParcelId_unique" UNIQUE("original_parcel_id");--> statement-breakpoint
-- A parcel of release 1.0 is one item, and its doors are open at any time.
UPDATE "parcels" SET
	"items" = jsonb_build_array(jsonb_build_object(
		'name', "title", 'preset', null, 'quantity', 1, 'weightKg', "weight_kg",
		'lengthCm', "length_cm", 'widthCm', "width_cm", 'heightCm', "height_cm")),
	"volume_m3" = "length_cm" * "width_cm" * "height_cm" / 1e6,
	"pickup" = "pickup" || '{"hours": [], "isPinned": false}',
	"drop" = "drop" || '{"hours": [], "isPinned": false}';--> statement-breakpoint
ALTER TABLE "parcels" ALTER COLUMN "items" SET NOT NULL, ALTER COLUMN "volume_m3" SET NOT NULL;
