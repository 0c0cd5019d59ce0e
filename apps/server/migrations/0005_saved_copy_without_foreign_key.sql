ALTER TABLE "pieces" DROP CONSTRAINT "pieces_saved_from_piece_id_pieces_id_fk";
