// Also the target's bridging header.
#pragma once

#ifdef __cplusplus
extern "C"
#endif
void *createSmallHeapRuntimeFactory(void);
