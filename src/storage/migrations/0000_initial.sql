CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`transport` text NOT NULL,
	`address` text NOT NULL,
	`is_enabled` integer NOT NULL,
	`last_connected_at` text,
	`settings` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_transport_address_unique` ON `devices` (`transport`,`address`);--> statement-breakpoint
CREATE TABLE `draft_states` (
	`feature_id` integer PRIMARY KEY NOT NULL,
	`source_feature_id` integer,
	`tool_state` text NOT NULL,
	`split_off_path_indexes` text NOT NULL,
	FOREIGN KEY (`feature_id`) REFERENCES `features`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_feature_id`) REFERENCES `features`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `draft_states_source` ON `draft_states` (`source_feature_id`);--> statement-breakpoint
CREATE TABLE `layer_uses` (
	`layer_id` text PRIMARY KEY NOT NULL,
	`used_at` text NOT NULL,
	FOREIGN KEY (`layer_id`) REFERENCES `layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `detector_readings` (
	`feature_id` integer NOT NULL,
	`vertex_index` integer NOT NULL,
	`depth_m` real,
	`current_ma` real,
	`frequency_hz` real,
	`raw` text,
	PRIMARY KEY(`feature_id`, `vertex_index`),
	FOREIGN KEY (`feature_id`) REFERENCES `features`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `features` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`layer_id` text NOT NULL,
	`status` text NOT NULL,
	`west` real NOT NULL,
	`south` real NOT NULL,
	`east` real NOT NULL,
	`north` real NOT NULL,
	`mean_accuracy_m` real,
	`fix_type` text,
	`color` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`attributes` text NOT NULL,
	`geometry` blob NOT NULL,
	FOREIGN KEY (`layer_id`) REFERENCES `layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `features_layer` ON `features` (`layer_id`,`status`,`id`,`west`,`east`,`south`,`north`);--> statement-breakpoint
CREATE TABLE `vertex_metadata` (
	`feature_id` integer NOT NULL,
	`vertex_index` integer NOT NULL,
	`origin` text NOT NULL,
	`height_reference` text,
	`ellipsoidal_height_m` real,
	`measurement` text,
	PRIMARY KEY(`feature_id`, `vertex_index`),
	FOREIGN KEY (`feature_id`) REFERENCES `features`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `form_drafts` (
	`feature_id` integer PRIMARY KEY NOT NULL,
	`input_values` text DEFAULT '{}' NOT NULL,
	`pending_photo_field_key` text,
	FOREIGN KEY (`feature_id`) REFERENCES `features`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `last_field_values` (
	`layer_id` text NOT NULL,
	`field_key` text NOT NULL,
	`value` text,
	PRIMARY KEY(`layer_id`, `field_key`),
	FOREIGN KEY (`layer_id`) REFERENCES `layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `kept_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`received_at` text NOT NULL,
	`reading` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `layers` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`geometry_type` text,
	`template_id` text,
	`source_type` text,
	`source_uri` text,
	`wms_layer` text,
	`visible` integer DEFAULT true NOT NULL,
	`order` integer NOT NULL,
	`opacity` real DEFAULT 1 NOT NULL,
	`color` text NOT NULL,
	`editable` integer NOT NULL,
	`columns` text DEFAULT '[]' NOT NULL,
	`symbology` text,
	`wms_settings` text,
	`raster_summary` text,
	`accuracy_class_settings` text,
	`is_published` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`template_id`) REFERENCES `templates`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `layers_project` ON `layers` (`project_id`);--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`feature_id` integer NOT NULL,
	`field_key` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`file_path` text NOT NULL,
	`thumbnail_path` text NOT NULL,
	`background_path` text,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	`taken_at` text NOT NULL,
	`strokes` text,
	FOREIGN KEY (`feature_id`) REFERENCES `features`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_feature` ON `media` (`feature_id`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`crs_code` text NOT NULL,
	`geoid_id` text,
	`precision_threshold_m` real NOT NULL,
	`requires_rtk_fixed` integer NOT NULL,
	`avg_min_samples` integer NOT NULL,
	`avg_max_seconds` integer NOT NULL,
	`active_layer_id` text,
	`stake_tolerance_m` real DEFAULT 0.1 NOT NULL,
	`job_details` text,
	`last_backup_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`is_published` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_queries` (
	`id` text PRIMARY KEY NOT NULL,
	`layer_id` text NOT NULL,
	`name` text NOT NULL,
	`conditions` text NOT NULL,
	`joiner` text NOT NULL,
	FOREIGN KEY (`layer_id`) REFERENCES `layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `saved_queries_layer` ON `saved_queries` (`layer_id`);--> statement-breakpoint
CREATE TABLE `feature_changes` (
	`layer_id` text NOT NULL,
	`feature_id` integer NOT NULL,
	`revision` integer NOT NULL,
	PRIMARY KEY(`layer_id`, `feature_id`),
	FOREIGN KEY (`layer_id`) REFERENCES `layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `layer_revisions` (
	`layer_id` text PRIMARY KEY NOT NULL,
	`feature_count` integer DEFAULT 0 NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`layer_id`) REFERENCES `layers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stake_targets` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`z` real,
	`height_reference` text,
	`staked` integer DEFAULT false NOT NULL,
	`measured_x` real,
	`measured_y` real,
	`measured_z` real,
	`measured_height_reference` text,
	`measured_ellipsoidal_height_m` real,
	`measurement` text,
	`residual_m` real,
	`staked_at` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `stake_targets_project` ON `stake_targets` (`project_id`,`order`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`geometry_type` text,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`track_id` text NOT NULL,
	`point_index` integer NOT NULL,
	`starts_segment` integer NOT NULL,
	`longitude_deg` real NOT NULL,
	`latitude_deg` real NOT NULL,
	`ellipsoidal_height_m` real,
	`accuracy_m` real NOT NULL,
	`is_accuracy_estimated` integer NOT NULL,
	`fix_type` text NOT NULL,
	`measured_at` text NOT NULL,
	PRIMARY KEY(`track_id`, `point_index`),
	FOREIGN KEY (`track_id`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`visible` integer NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`interval_sec` real,
	`interval_m` real,
	`accuracy_threshold_m` real NOT NULL,
	`point_count` integer NOT NULL,
	`length_m` real NOT NULL,
	`duration_ms` real NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tracks_project` ON `tracks` (`project_id`);