CREATE TABLE `inbox_receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `inbox_receipts_by_stamp` ON `inbox_receipts` (`at`);