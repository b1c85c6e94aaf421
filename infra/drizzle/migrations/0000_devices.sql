CREATE TABLE "alert_prefs" (
	"device_id" integer PRIMARY KEY NOT NULL,
	"prefs" json NOT NULL,
	"push_token" text,
	"alerts_due_at" timestamp with time zone,
	"digest_due_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "alert_send" (
	"device_id" integer NOT NULL,
	"kind" text NOT NULL,
	"spot_id" text NOT NULL,
	"local_day" integer NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "alert_send_device_id_kind_spot_id_pk" PRIMARY KEY("device_id","kind","spot_id")
);
--> statement-breakpoint
CREATE TABLE "device" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "device_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"install_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"entitlement" json,
	CONSTRAINT "device_install_id_unique" UNIQUE("install_id"),
	CONSTRAINT "device_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "push" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_id" integer NOT NULL,
	"message" json NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD CONSTRAINT "alert_prefs_device_id_device_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_send" ADD CONSTRAINT "alert_send_device_id_alert_prefs_device_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."alert_prefs"("device_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push" ADD CONSTRAINT "push_device_id_alert_prefs_device_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."alert_prefs"("device_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_prefs_alerts_due_at" ON "alert_prefs" USING btree ("alerts_due_at");--> statement-breakpoint
CREATE INDEX "alert_prefs_digest_due_at" ON "alert_prefs" USING btree ("digest_due_at");--> statement-breakpoint
CREATE INDEX "push_device_id" ON "push" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "push_sent_at" ON "push" USING btree ("sent_at");