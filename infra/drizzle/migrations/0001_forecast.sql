CREATE TABLE "buoy_reports" (
	"station" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"observed_at_ms" bigint NOT NULL,
	"wave_height_m" double precision,
	"swell_period_s" double precision,
	"swell_dir_deg" double precision,
	"wind_speed_kmh" double precision,
	"wind_dir_deg" double precision,
	"sea_temp_c" double precision
);
--> statement-breakpoint
CREATE TABLE "model_files" (
	"key" text PRIMARY KEY NOT NULL,
	"format" text NOT NULL,
	"slice_count" integer NOT NULL,
	"landed" boolean DEFAULT false NOT NULL,
	"decoded_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_slices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "model_slices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"file_key" text NOT NULL,
	"quantity" text NOT NULL,
	"centre" integer NOT NULL,
	"run_at_ms" bigint NOT NULL,
	"start_ms" bigint NOT NULL,
	"end_ms" bigint NOT NULL,
	"grid" jsonb NOT NULL,
	"base" double precision NOT NULL,
	"scale" double precision NOT NULL,
	"levels" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_checks" (
	"source" text PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	"files_done" integer DEFAULT 0 NOT NULL,
	"files_total" integer DEFAULT 0 NOT NULL,
	"last_error" text
);
--> statement-breakpoint
ALTER TABLE "model_slices" ADD CONSTRAINT "model_slices_file_key_model_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."model_files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "model_slices_file_key" ON "model_slices" USING btree ("file_key");