# A shared library and a program that is linked against it.
echo 'int get_row_count(void) { return 3; }' >library.c
cat >main.c <<'SOURCE'
#include <stdio.h>
int get_row_count(void);
int main(void) { printf("%d rows\n", get_row_count()); }
SOURCE
gcc -shared -fPIC -Wl,-soname,libreport.so.2 -o /fixtures/libreport.so.2.1.0 library.c
gcc -o /fixtures/report main.c /fixtures/libreport.so.2.1.0
