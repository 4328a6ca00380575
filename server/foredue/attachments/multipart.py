read_file_part = None
