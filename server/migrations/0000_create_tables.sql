CREATE SEQUENCE "public"."feed_positions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "tokens" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tokens_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"hash" text NOT NULL,
	"role" text NOT NULL,
	"records_centre_id" text,
	"label" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "tokens_hash_unique" UNIQUE("hash"),
	CONSTRAINT "tokens_centre_check" CHECK (("tokens"."role" = 'centre') = ("tokens"."records_centre_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "centre_records" (
	"records_centre_id" text NOT NULL,
	"occurrence_id" text NOT NULL,
	"scientific_name" text NOT NULL,
	"observed_on" date NOT NULL,
	"count" integer,
	"hectad" text NOT NULL,
	"monad" text,
	CONSTRAINT "centre_records_records_centre_id_occurrence_id_pk" PRIMARY KEY("records_centre_id","occurrence_id")
);
--> statement-breakpoint
CREATE TABLE "report_photos" (
	"server_id" uuid NOT NULL,
	"photo_id" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "report_photos_server_id_photo_id_pk" PRIMARY KEY("server_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"server_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"local_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"records_centre_id" text NOT NULL,
	"type" text NOT NULL,
	"species_id" text,
	"site_id" text,
	"observed_at" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision,
	"count" integer,
	"condition" text,
	"notes" text NOT NULL,
	"photo_ids" text[] NOT NULL,
	"contact_name" text,
	"contact_email" text,
	"received_at" timestamp with time zone NOT NULL,
	"feed_position" bigint,
	CONSTRAINT "reports_local_id_unique" UNIQUE("local_id")
);
--> statement-breakpoint
ALTER TABLE "report_photos" ADD CONSTRAINT "report_photos_server_id_reports_server_id_fk" FOREIGN KEY ("server_id") REFERENCES "public"."reports"("server_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "centre_records_nearby_index" ON "centre_records" USING btree ("scientific_name","hectad","observed_on","occurrence_id");--> statement-breakpoint
CREATE INDEX "reports_feed_index" ON "reports" USING btree ("records_centre_id","feed_position");