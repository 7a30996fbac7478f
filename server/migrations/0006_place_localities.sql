ALTER TABLE "places" ADD COLUMN "locality_name" text;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "is_name_shared" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "is_bundled_estimate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- Overseas numbers were stored with the country code of the mainland.
UPDATE "users" SET "phone" = regexp_replace("phone", overseas.pattern, overseas.prefix)
FROM (VALUES
	('^\+33(?=26[239]|69[23]|639(?!98))', '+262'),
	('^\+33(?=590|69[01])', '+590'),
	('^\+33(?=594|694)', '+594'),
	('^\+33(?=596|69[67])', '+596'),
	('^\+33508', '+508')
) AS overseas (pattern, prefix)
WHERE "phone" ~ overseas.pattern;
