DROP INDEX "alert_prefs_alerts_due_at";--> statement-breakpoint
DROP INDEX "alert_prefs_digest_due_at";--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD COLUMN "lat" real DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "alert_prefs_alerts_due_at" ON "alert_prefs" USING btree ("alerts_due_at","lat");--> statement-breakpoint
CREATE INDEX "alert_prefs_digest_due_at" ON "alert_prefs" USING btree ("digest_due_at","lat");